import type { AuditAction } from '@sorrel/domain';
import type { IconName } from '../../components/Icon';
import type { AppRouteParams } from '../../navigation/routes';

interface ActionDisplay {
  icon: IconName;
  /** The segment of the patient file that lists the changed record. */
  segment?: AppRouteParams['PatientFile']['segment'];
}

export const ACTION_DISPLAYS: Record<AuditAction, ActionDisplay> = {
  appointment_created: { icon: 'calendar-plus', segment: 'visits' },
  appointment_confirmed: { icon: 'calendar-check', segment: 'visits' },
  appointment_rescheduled: { icon: 'calendar-clock', segment: 'visits' },
  appointment_cancelled: { icon: 'calendar-remove', segment: 'visits' },
  appointment_no_show: { icon: 'account-off-outline', segment: 'visits' },
  patient_created: { icon: 'account-plus-outline' },
  patient_updated: { icon: 'account-edit-outline' },
  patient_archived: { icon: 'archive-outline' },
  patient_restored: { icon: 'archive-arrow-up-outline' },
  patient_assigned: { icon: 'account-switch-outline' },
  history_updated: { icon: 'clipboard-pulse-outline', segment: 'history' },
  measurement_created: { icon: 'scale-bathroom', segment: 'measurements' },
  measurement_updated: { icon: 'scale-bathroom', segment: 'measurements' },
  measurement_voided: { icon: 'delete-outline', segment: 'measurements' },
  test_created: { icon: 'flask-outline', segment: 'tests' },
  test_updated: { icon: 'flask-outline', segment: 'tests' },
  test_voided: { icon: 'delete-outline', segment: 'tests' },
  plan_created: { icon: 'food-apple-outline', segment: 'plans' },
  plan_updated: { icon: 'food-apple-outline', segment: 'plans' },
  plan_archived: { icon: 'archive-outline', segment: 'plans' },
  draft_discarded: { icon: 'delete-outline', segment: 'consultations' },
  consultation_signed: { icon: 'file-sign', segment: 'consultations' },
  addendum_added: { icon: 'note-plus-outline', segment: 'consultations' },
};
