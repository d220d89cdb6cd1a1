import type { ReferenceRangeStatus } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';

/** Renders nothing unless the value is outside its reference range. */
export function ReferenceRangeBadge({ status }: { status: ReferenceRangeStatus }) {
  const { t } = useTranslation('tests');
  if (status !== 'above' && status !== 'below') return null;
  return <Badge label={t(`status.${status}`)} icon={status === 'above' ? 'arrow-up' : 'arrow-down'} tone="danger" />;
}
