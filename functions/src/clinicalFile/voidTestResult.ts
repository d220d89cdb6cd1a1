import { testResultSchema, type VoidTestResultRequest } from '@sorrel/domain';
import type { CallContext } from '../core/context';
import { updateClinicalRecord } from './clinicalRecords';

export function voidTestResult(context: CallContext, { testId }: VoidTestResultRequest): Promise<void> {
  return updateClinicalRecord(context, testResultSchema, {
    path: `tests/${testId}`,
    fields: { voided: true },
    action: 'test_voided',
  });
}
