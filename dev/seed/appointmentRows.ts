import type { Appointment, AppointmentState, Role, WallClockTime } from '@sorrel/domain';

export type AppointmentRow = [
  dayOffset: number,
  time: WallClockTime,
  durationMin: number,
  patientId: string,
  provider: Role,
  type: string,
  state: AppointmentState,
  source: Appointment['source'],
  cancelReason?: string,
];

export const MAIN_APPOINTMENT_ROWS: AppointmentRow[] = [
  [-10, '10:00', 45, 'nuria-vidal', 'owner', 'Follow-up', 'completed', 'staff'],
  [-9, '16:00', 60, 'omar-haddad', 'associate', 'First visit', 'completed', 'patient_booking'],
  [-8, '09:30', 30, 'wei-zhang', 'owner', 'Online', 'completed', 'calendar_sync'],
  [-7, '11:00', 45, 'chloe-belanger', 'owner', 'Follow-up', 'completed', 'staff'],
  [-7, '17:00', 30, 'lukas-muller', 'associate', 'Follow-up', 'no_show', 'patient_booking'],
  [-4, '09:00', 45, 'marta-puig', 'owner', 'Follow-up', 'completed', 'staff'],
  [-4, '10:30', 60, 'henrik-sorensen', 'owner', 'First visit', 'completed', 'patient_booking'],
  [-4, '16:00', 30, 'ana-oneil-ruiz', 'associate', 'Follow-up', 'completed', 'staff'],
  [-3, '10:00', 45, 'carmen-ibanez', 'owner', 'Follow-up', 'completed', 'staff'],
  [-3, '12:00', 30, 'daniel-kim', 'associate', 'Online', 'completed', 'calendar_sync'],
  [-2, '09:30', 30, 'inaki-etxeberria', 'owner', 'Follow-up', 'completed', 'staff'],
  [-2, '11:00', 45, 'sean-murphy', 'owner', 'Follow-up', 'no_show', 'patient_booking'],
  [-2, '17:30', 45, 'mateo-navarro', 'owner', 'Follow-up', 'completed', 'staff'],
  [-1, '10:00', 45, 'fatima-el-amrani', 'associate', 'Follow-up', 'completed', 'staff'],
  [-1, '13:00', 30, 'pablo-garcia', 'owner', 'Online', 'cancelled', 'patient_booking', 'Has the flu'],
  [0, '09:00', 30, 'tom-whitaker', 'owner', 'Follow-up', 'completed', 'staff'],
  [0, '10:00', 45, 'lucia-fernandez', 'owner', 'Follow-up', 'confirmed', 'patient_booking'],
  [0, '11:30', 60, 'amara-okafor', 'owner', 'First visit', 'pending', 'patient_booking'],
  [0, '15:00', 30, 'joao-simoes', 'owner', 'Online', 'confirmed', 'calendar_sync'],
  [0, '16:30', 45, 'giulia-romano', 'associate', 'Follow-up', 'confirmed', 'staff'],
  [1, '10:00', 60, 'zeynep-yilmaz', 'associate', 'First visit', 'pending', 'patient_booking'],
  [3, '09:30', 45, 'maria-alvarez-de-toledo', 'owner', 'Follow-up', 'confirmed', 'staff'],
  [3, '11:00', 30, 'alex-moreno', 'associate', 'Online', 'confirmed', 'patient_booking'],
  [3, '16:00', 45, 'kwame-mensah', 'owner', 'Follow-up', 'confirmed', 'staff'],
  [4, '10:00', 45, 'beatriz-goncalves', 'owner', 'Follow-up', 'confirmed', 'calendar_sync'],
  [4, '12:00', 30, 'valentina-rojas', 'owner', 'Online', 'cancelled', 'staff', 'Travelling for work'],
  [5, '09:00', 45, 'sofia-petrova', 'associate', 'Follow-up', 'confirmed', 'staff'],
  [5, '17:30', 45, 'paula-garcia', 'owner', 'Follow-up', 'confirmed', 'staff'],
  [6, '11:00', 45, 'sean-murphy', 'owner', 'Follow-up', 'confirmed', 'staff'],
  [7, '11:00', 45, 'chloe-belanger', 'owner', 'Follow-up', 'confirmed', 'patient_booking'],
  [7, '16:00', 30, 'ana-oneil-ruiz', 'associate', 'Follow-up', 'confirmed', 'staff'],
];

/** Times are in the main practice's time zone, like those above. */
export const SECOND_APPOINTMENT_ROWS: AppointmentRow[] = [
  [-3, '18:00', 60, 'tiago-matos', 'owner', 'First visit', 'completed', 'staff'],
  [0, '20:00', 30, 'rita-carvalho', 'owner', 'Online', 'confirmed', 'staff'],
  [4, '18:00', 60, 'ines-figueiredo', 'owner', 'First visit', 'confirmed', 'staff'],
];
