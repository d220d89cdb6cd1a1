import {
  consultationSchema,
  formResponseSchema,
  measurementSchema,
  measurementSeriesSchema,
  medicalHistorySchema,
  patientSchema,
  planSchema,
  testResultSchema,
} from '@sorrel/domain';
import { collection, orderBy, query, where, type Firestore, type QueryConstraint } from 'firebase/firestore';
import { defineDocumentQuery, defineListQuery, definePagedQuery } from './remoteQuery';

/** Matches the cache key of every patient whose file was opened or prefetched. */
export const PATIENT_KEY = { name: 'patient' };

/** A denial of this query means that the patient is out of scope, so it evicts the patient's whole cached file. */
export function buildPatientQuery(patientId: string) {
  const patientQuery = defineDocumentQuery({ ...PATIENT_KEY, patientId }, patientSchema, `patients/${patientId}`);
  return { ...patientQuery, evictOnDenial: { patientId } };
}

function selectPatientRecords(collectionName: string, patientId: string, ...constraints: QueryConstraint[]) {
  return (firestore: Firestore) =>
    query(collection(firestore, collectionName), where('patientId', '==', patientId), ...constraints);
}

export function buildHistoryQuery(patientId: string) {
  return defineDocumentQuery({ name: 'history', patientId }, medicalHistorySchema, `medicalHistories/${patientId}`);
}

export function buildRecentMeasurementsQuery(patientId: string, rowLimit: number) {
  return definePagedQuery(
    { name: 'recentMeasurements', patientId },
    measurementSchema,
    rowLimit,
    selectPatientRecords('measurements', patientId, orderBy('takenAt', 'desc')),
  );
}

export function buildMeasurementSeriesQuery(patientId: string) {
  const path = `measurementSeries/${patientId}`;
  return defineDocumentQuery({ name: 'measurementSeries', patientId }, measurementSeriesSchema, path);
}

export function buildAllMeasurementsQuery(patientId: string) {
  return defineListQuery(
    { name: 'allMeasurements', patientId },
    measurementSchema,
    selectPatientRecords('measurements', patientId),
  );
}

export function buildTestResultsQuery(patientId: string, rowLimit: number) {
  return definePagedQuery(
    { name: 'testResults', patientId },
    testResultSchema,
    rowLimit,
    selectPatientRecords('tests', patientId, orderBy('takenOn', 'desc')),
  );
}

/** Active plans come first. */
export function buildPlansQuery(patientId: string, rowLimit: number) {
  return definePagedQuery(
    { name: 'plans', patientId },
    planSchema,
    rowLimit,
    selectPatientRecords('plans', patientId, orderBy('state'), orderBy('startDate', 'desc')),
  );
}

export function buildPlanQuery(patientId: string, planId: string) {
  return defineDocumentQuery({ name: 'plan', patientId, planId }, planSchema, `plans/${planId}`);
}

export function buildSignedConsultationsQuery(patientId: string, rowLimit: number) {
  return definePagedQuery(
    { name: 'signedConsultations', patientId },
    consultationSchema,
    rowLimit,
    selectPatientRecords('consultations', patientId, where('state', '==', 'signed'), orderBy('signedAt', 'desc')),
  );
}

export function buildFormResponsesQuery(patientId: string, rowLimit: number) {
  return definePagedQuery(
    { name: 'formResponses', patientId },
    formResponseSchema,
    rowLimit,
    selectPatientRecords('formResponses', patientId, orderBy('submittedAt', 'desc')),
  );
}
