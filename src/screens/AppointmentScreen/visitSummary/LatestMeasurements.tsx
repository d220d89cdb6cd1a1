import type { MeasurementRow, MeasurementRowField } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import { StatCard, StatCardRow } from '../../../components/StatCard';
import { useMeasurementFormatters } from '../../../hooks/formatters/useMeasurementFormatters';
import { useShortDateFormatter } from '../../../hooks/formatters/useShortDateFormatter';

const CARD_COUNT = 3;
/** In order of priority. The first `CARD_COUNT` that have a value get a card, and the others share a line. */
const STATISTICS: { field: MeasurementRowField; icon: IconName }[] = [
  { field: 'weightKg', icon: 'scale-bathroom' },
  { field: 'bmi', icon: 'human-male-height' },
  { field: 'waistCm', icon: 'tape-measure' },
  { field: 'bodyFatPct', icon: 'percent-outline' },
  { field: 'heightCm', icon: 'ruler' },
];

/** `rows` are sorted newest first. A value that is older than the newest row shows its own date. */
export function LatestMeasurements({ rows }: { rows: MeasurementRow[] }) {
  const { t } = useTranslation(['visitSummary', 'measurements']);
  const { formatValue, formatDifference } = useMeasurementFormatters();
  const formatShortDate = useShortDateFormatter();
  if (!rows[0]) return null;

  const latestDate = formatShortDate(rows[0].takenAt);
  const statistics = STATISTICS.flatMap(({ field, icon }) => {
    const row = rows.find((candidate) => candidate[field] !== null);
    if (!row?.[field]) return [];
    const change = row.changes[field];
    const date = formatShortDate(row.takenAt);
    const details = [change && formatDifference(field, change.difference), date !== latestDate && date].filter(Boolean);
    return [{ icon, label: t(`measurements:fields.${field}`), value: formatValue(field, row[field]), details }];
  });
  const otherValues = statistics
    .slice(CARD_COUNT)
    .map(({ label, value, details }) => `${label} ${value}${details.length > 0 ? ` (${details.join(', ')})` : ''}`);

  return (
    <>
      <StatCardRow>
        {statistics.slice(0, CARD_COUNT).map(({ details, ...cardProps }) => (
          <StatCard key={cardProps.label} {...cardProps} detail={details.join('\n') || undefined} />
        ))}
      </StatCardRow>
      <AppText variant="caption">{[t('measuredOn', { date: latestDate }), ...otherValues].join(' · ')}</AppText>
    </>
  );
}
