import { hasPermission } from '@sorrel/domain';
import { requirePermission, type RouteTable } from './RouteTable';

export type ScheduleRouteParams = {
  Appointment: { appointmentId: string };
  Booking: { patientId?: string; date?: string; providerUserId?: string };
  Reschedule: { appointmentId: string };
};

export const scheduleRoutes: RouteTable<ScheduleRouteParams> = {
  Appointment: {
    isAllowed: requirePermission('schedule.view'),
    getComponent: () => require('../../screens/AppointmentScreen').AppointmentScreen,
  },
  Booking: {
    isAllowed: requirePermission('schedule.edit'),
    getComponent: () => require('../../screens/BookingScreen').BookingScreen,
  },
  Reschedule: {
    isAllowed: (membership) => hasPermission(membership, 'schedule.view') && hasPermission(membership, 'schedule.edit'),
    getComponent: () => require('../../screens/RescheduleScreen').RescheduleScreen,
  },
};
