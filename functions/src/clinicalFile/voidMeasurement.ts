import { measurementSchema, type VoidMeasurementRequest } from '@sorrel/domain';
import type { CallContext } from '../core/context';
import { updateClinicalRecord } from './clinicalRecords';

export function voidMeasurement(context: CallContext, { measurementId }: VoidMeasurementRequest): Promise<void> {
  return updateClinicalRecord(context, measurementSchema, {
    path: `measurements/${measurementId}`,
    fields: { voided: true },
    action: 'measurement_voided',
  });
}
