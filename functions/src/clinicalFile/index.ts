import {
  archivePlanRequestSchema,
  saveMeasurementRequestSchema,
  savePlanRequestSchema,
  saveTestResultRequestSchema,
  updateHistorySectionRequestSchema,
  voidMeasurementRequestSchema,
  voidTestResultRequestSchema,
} from '@sorrel/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineCallable';
import { isValidId } from '../core/isValidId';
import { archivePlan } from './archivePlan';
import { saveMeasurement } from './saveMeasurement';
import { savePlan } from './savePlan';
import { saveTestResult } from './saveTestResult';
import { syncMeasurementSeries } from './syncMeasurementSeries';
import { updateHistorySection } from './updateHistorySection';
import { voidMeasurement } from './voidMeasurement';
import { voidTestResult } from './voidTestResult';

export function createClinicalFileFunctions(context: ServerContext) {
  return {
    updateHistorySection: defineCallable(context, updateHistorySectionRequestSchema, updateHistorySection),
    saveMeasurement: defineCallable(context, saveMeasurementRequestSchema, saveMeasurement),
    voidMeasurement: defineCallable(context, voidMeasurementRequestSchema, voidMeasurement),
    saveTestResult: defineCallable(context, saveTestResultRequestSchema, saveTestResult),
    voidTestResult: defineCallable(context, voidTestResultRequestSchema, voidTestResult),
    savePlan: defineCallable(context, savePlanRequestSchema, savePlan),
    archivePlan: defineCallable(context, archivePlanRequestSchema, archivePlan),
    syncMeasurement: onDocumentWritten({ document: 'measurements/{measurementId}', retry: true }, async ({ data }) => {
      // The ids differ when another product moves a measurement to a different patient.
      const patientIds = new Set<string>([data?.before.get('patientId'), data?.after.get('patientId')]);
      await Promise.all([...patientIds].filter(isValidId).map((id) => syncMeasurementSeries(context, id)));
    }),
  };
}
