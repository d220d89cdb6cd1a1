import type { Change, DocumentSnapshot } from 'firebase-functions/firestore';
import type { ServerContext } from '../core/context';
import { propagatePatientName } from './propagatePatientName';
import { buildDerivedFieldsUpdate, syncPatientDerivedFields } from './syncPatientDerivedFields';

/** The snapshots only select the steps to run. Each step reads the current document, so event order is irrelevant. */
export async function handlePatientWrite(
  context: ServerContext,
  { before, after }: Change<DocumentSnapshot>,
): Promise<void> {
  const hasStaleFields = buildDerivedFieldsUpdate(after) !== null;
  if (hasStaleFields) await syncPatientDerivedFields(context, after.id);

  // Another product may write a record before its patient. `createPatient`, which sets the derived fields, does not.
  const needsPropagation = before.exists
    ? ['firstName', 'lastName'].some((field) => before.get(field) !== after.get(field))
    : hasStaleFields;
  if (needsPropagation) await propagatePatientName(context, after.id);
}
