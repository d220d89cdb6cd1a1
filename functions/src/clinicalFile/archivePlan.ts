import { planSchema, type ArchivePlanRequest } from '@sorrel/domain';
import type { CallContext } from '../core/context';
import { updateClinicalRecord } from './clinicalRecords';

export function archivePlan(context: CallContext, { planId }: ArchivePlanRequest): Promise<void> {
  return updateClinicalRecord(context, planSchema, {
    path: `plans/${planId}`,
    fields: { state: 'archived' },
    action: 'plan_archived',
  });
}
