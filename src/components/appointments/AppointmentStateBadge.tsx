import type { AppointmentState } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Badge, type BadgeProps } from '../Badge';

const STATE_APPEARANCES: Record<AppointmentState, Omit<BadgeProps, 'label'>> = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  confirmed: { icon: 'check', tone: 'primary' },
  completed: { icon: 'check-all', tone: 'info' },
  cancelled: { icon: 'close', tone: 'textSecondary' },
  no_show: { icon: 'account-off-outline', tone: 'danger' },
};

export function getAppointmentTone(state: AppointmentState): Tone {
  return STATE_APPEARANCES[state].tone;
}

export function AppointmentStateBadge({ state }: { state: AppointmentState }) {
  const { t } = useTranslation('appointment');
  return <Badge label={t(`states.${state}`)} {...STATE_APPEARANCES[state]} />;
}
