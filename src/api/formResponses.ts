import { formResponseSchema } from '@sorrel/domain';
import { defineDocumentQuery } from './remoteQuery';

/** Reads the title and the patient of a response. The answers are omitted, so they are never cached under this key. */
export function buildFormSummaryQuery(responseId: string) {
  return defineDocumentQuery(
    { name: 'formSummary', responseId },
    formResponseSchema.pick(['id', 'patientId', 'formTitle']),
    `formResponses/${responseId}`,
  );
}

/** The key contains `patientId`, so that losing access to the patient evicts the answers. */
export function buildFormResponseQuery(patientId: string, responseId: string) {
  return defineDocumentQuery(
    { name: 'formResponse', patientId, responseId },
    formResponseSchema,
    `formResponses/${responseId}`,
  );
}
