import { hasAllergies } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMedicalHistory } from '../../hooks/patientFile';
import { createThemedStyles, getTint, RADIUS } from '../../theme';
import { AppText } from '../AppText';
import { Badge, type BadgeProps } from '../Badge';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

interface AllergyNoticeProps {
  patientId: string;
  /** True shows a badge of at most two lines, for a fixed header. */
  isCompact?: boolean;
}

/** Shows the patient's allergies as an alert, or else why there is no alert. Requires `clinical.view`. */
export function AllergyNotice({ patientId, isCompact }: AllergyNoticeProps) {
  const { t } = useTranslation('history');
  const { data: history, error } = useMedicalHistory(patientId);
  const allergies = history?.sections.allergies.trim() ?? '';

  function getAbsenceStatus(): BadgeProps {
    if (history !== undefined) {
      const label = allergies ? t('allergies.recorded', { allergies }) : t('allergies.notRecorded');
      return { label, icon: 'information-outline', tone: 'textSecondary' };
    }
    if (error) return { label: t('allergies.notLoaded'), icon: 'alert-outline', tone: 'warning' };
    return { label: t('allergies.loading'), icon: 'timer-sand', tone: 'textSecondary' };
  }

  if (!hasAllergies(allergies)) {
    const status = getAbsenceStatus();
    return isCompact ? <Badge {...status} /> : <Notice icon={status.icon} tone={status.tone} message={status.label} />;
  }
  if (isCompact) return <AllergyBadge allergies={allergies} />;
  return <Notice icon="alert-circle-outline" tone="danger" title={t('allergies.recorded', { allergies })} />;
}

/** Opens the complete text in a sheet when tapped. */
function AllergyBadge({ allergies }: { allergies: string }) {
  const { t } = useTranslation('history');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Touchable hitSlop={10} onPress={() => setIsExpanded(true)} style={styles.badge}>
        <Icon name="alert-circle-outline" size={14} color="danger" />
        <AppText variant="captionStrong" color="danger" numberOfLines={2} style={styles.label}>
          {t('allergies.recorded', { allergies: allergies.replace(/\s*\n\s*/g, ' · ') })}
        </AppText>
      </Touchable>
      {isExpanded && (
        <Sheet title={t('sections.allergies')} onClose={() => setIsExpanded(false)}>
          <AppText selectable>{allergies}</AppText>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
    backgroundColor: getTint(colors.danger),
  },
  label: { flexShrink: 1 },
}));
