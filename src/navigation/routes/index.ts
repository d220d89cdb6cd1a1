import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import { chatRoutes, type ChatRouteParams } from './chatRoutes';
import { communityRoutes, type CommunityRouteParams } from './communityRoutes';
import { consultationRoutes, type ConsultationRouteParams } from './consultationRoutes';
import { measurementRoutes, type MeasurementRouteParams } from './measurementRoutes';
import { notificationRoutes, type NotificationRouteParams } from './notificationRoutes';
import { offlineRoutes, type OfflineRouteParams } from './offlineRoutes';
import { patientRoutes, type PatientRouteParams } from './patientRoutes';
import { paymentRoutes, type PaymentRouteParams } from './paymentRoutes';
import { planRoutes, type PlanRouteParams } from './planRoutes';
import { reportRoutes, type ReportRouteParams } from './reportRoutes';
import { scheduleRoutes, type ScheduleRouteParams } from './scheduleRoutes';
import { settingsRoutes, type SettingsRouteParams } from './settingsRoutes';
import { testRoutes, type TestRouteParams } from './testRoutes';
import type { RouteTable } from './RouteTable';
import type { TabRouteParams } from './tabRoutes';

type StackRouteParams = ChatRouteParams &
  CommunityRouteParams &
  ConsultationRouteParams &
  MeasurementRouteParams &
  NotificationRouteParams &
  OfflineRouteParams &
  PatientRouteParams &
  PaymentRouteParams &
  PlanRouteParams &
  ReportRouteParams &
  ScheduleRouteParams &
  SettingsRouteParams &
  TestRouteParams;

/** Route parameters are ids, never records: each screen reads its own data. */
export type AppRouteParams = StackRouteParams & { Tabs: NavigatorScreenParams<TabRouteParams> | undefined };

export type ScreenProps<Name extends keyof AppRouteParams> = StackScreenProps<AppRouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRouteParams {}
  }
}

export const stackRoutes: RouteTable<StackRouteParams> = {
  ...chatRoutes,
  ...communityRoutes,
  ...consultationRoutes,
  ...measurementRoutes,
  ...notificationRoutes,
  ...offlineRoutes,
  ...patientRoutes,
  ...paymentRoutes,
  ...planRoutes,
  ...reportRoutes,
  ...scheduleRoutes,
  ...settingsRoutes,
  ...testRoutes,
};
