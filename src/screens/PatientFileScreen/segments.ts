import type { Patient, Permission } from '@sorrel/domain';
import type { ComponentType } from 'react';
import type { AppRouteParams } from '../../navigation/routes';
import { ConsultationsSegment } from './consultations/ConsultationsSegment';
import { FormsSegment } from './forms/FormsSegment';
import { HistorySegment } from './history/HistorySegment';
import { MeasurementsSegment } from './measurements/MeasurementsSegment';
import { PaymentsSegment } from './payments/PaymentsSegment';
import { PlansSegment } from './plans/PlansSegment';
import { ProgressSegment } from './progress/ProgressSegment';
import { TestsSegment } from './tests/TestsSegment';
import { VisitsSegment } from './visits/VisitsSegment';

export type SegmentName = NonNullable<AppRouteParams['PatientFile']['segment']>;

interface Segment {
  name: SegmentName;
  permission: Permission;
  Component: ComponentType<{ patient: Patient }>;
}

/** In display order. */
export const SEGMENTS: Segment[] = [
  { name: 'history', permission: 'clinical.view', Component: HistorySegment },
  { name: 'measurements', permission: 'clinical.view', Component: MeasurementsSegment },
  { name: 'progress', permission: 'clinical.view', Component: ProgressSegment },
  { name: 'tests', permission: 'clinical.view', Component: TestsSegment },
  { name: 'plans', permission: 'clinical.view', Component: PlansSegment },
  { name: 'consultations', permission: 'clinical.view', Component: ConsultationsSegment },
  { name: 'forms', permission: 'clinical.view', Component: FormsSegment },
  { name: 'visits', permission: 'schedule.view', Component: VisitsSegment },
  { name: 'payments', permission: 'payments.view', Component: PaymentsSegment },
];
