import {
  canReceiveNotification,
  formResponseSchema,
  isPatientInScope,
  parseRecord,
  patientSchema,
} from '@sorrel/domain';
import type { ServerContext } from '../core/context';
import { isValidId } from '../core/isValidId';
import { notifyMembers } from './notifyMembers';

export async function notifyFormResponse(context: ServerContext, responseId: string): Promise<void> {
  const sourcePath = `formResponses/${responseId}`;
  const response = parseRecord(formResponseSchema, await context.firestore.doc(sourcePath).get());
  if (!response || !isValidId(response.patientId)) return;
  const patient = parseRecord(patientSchema, await context.firestore.doc(`patients/${response.patientId}`).get());
  if (!patient) return;

  await notifyMembers(context, {
    sourcePath,
    practiceId: patient.practiceId,
    kind: 'form_completed',
    targetType: 'formResponse',
    targetId: responseId,
    createdAt: response.submittedAt,
    isRecipient: (membership) =>
      canReceiveNotification(membership, 'form_completed') && isPatientInScope(membership, patient),
  });
}
