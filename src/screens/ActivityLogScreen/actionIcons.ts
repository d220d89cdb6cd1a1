import type { AuditAction } from '@sorrel/domain';
import type { IconName } from '../../components/Icon';

export const ACTION_ICONS: Record<AuditAction, IconName> = {
  appointment_created: 'calendar-plus',
  appointment_confirmed: 'calendar-check',
  appointment_rescheduled: 'calendar-clock',
  appointment_cancelled: 'calendar-remove',
  appointment_no_show: 'account-off-outline',
  patient_created: 'account-plus-outline',
  patient_updated: 'account-edit-outline',
  patient_archived: 'archive-outline',
  patient_restored: 'archive-arrow-up-outline',
  patient_assigned: 'account-switch-outline',
  history_updated: 'clipboard-pulse-outline',
  measurement_created: 'scale-bathroom',
  measurement_updated: 'scale-bathroom',
  measurement_voided: 'delete-outline',
  test_created: 'flask-outline',
  test_updated: 'flask-outline',
  test_voided: 'delete-outline',
  plan_created: 'food-apple-outline',
  plan_updated: 'food-apple-outline',
  plan_archived: 'archive-outline',
  draft_discarded: 'delete-outline',
  consultation_signed: 'file-sign',
  addendum_added: 'note-plus-outline',
};
