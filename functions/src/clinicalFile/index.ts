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
import { archivePlan } from './archivePlan';
import { handleMeasurementWrite } from './handleMeasurementWrite';
import { saveMeasurement } from './saveMeasurement';
import { savePlan } from './savePlan';
import { saveTestResult } from './saveTestResult';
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
    syncMeasurement: onDocumentWritten(
      { document: 'measurements/{measurementId}', retry: true },
      ({ data }) => data && handleMeasurementWrite(context, data),
    ),
  };
}
