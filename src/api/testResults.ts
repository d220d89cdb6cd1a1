import { testResultSchema } from '@sorrel/domain';
import { defineDocumentQuery } from './remoteQuery';

export function buildTestResultQuery(patientId: string, testId: string) {
  return defineDocumentQuery({ name: 'testResult', patientId, testId }, testResultSchema, `tests/${testId}`);
}
