import { canListPatients } from '@sorrel/domain';
import { requirePermission, type RouteTable } from './RouteTable';

export type TabRouteParams = Record<'Agenda' | 'Patients' | 'Chats' | 'Payments' | 'Community', undefined>;

export const tabRoutes: RouteTable<TabRouteParams> = {
  Agenda: {
    isAllowed: requirePermission('schedule.view'),
    getComponent: () => require('../../screens/AgendaScreen').AgendaScreen,
  },
  Patients: {
    isAllowed: canListPatients,
    getComponent: () => require('../../screens/PatientsScreen').PatientsScreen,
  },
  Chats: {
    isAllowed: requirePermission('chat'),
    getComponent: () => require('../../screens/ChatsScreen').ChatsScreen,
  },
  Payments: {
    isAllowed: requirePermission('payments.view'),
    getComponent: () => require('../../screens/PaymentsScreen').PaymentsScreen,
  },
  Community: {
    isAllowed: requirePermission('community'),
    getComponent: () => require('../../screens/CommunityScreen').CommunityScreen,
  },
};
