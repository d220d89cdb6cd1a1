import { object, string, type InferType } from 'yup';
import { LANGUAGES } from '../records/user';
import { idField } from '../requestFields';

const languageField = string().required().oneOf(LANGUAGES);

export const planPdfRequestSchema = object({ planId: idField, language: languageField });
export type PlanPdfRequest = InferType<typeof planPdfRequestSchema>;

export const progressPdfRequestSchema = object({ patientId: idField, language: languageField });
export type ProgressPdfRequest = InferType<typeof progressPdfRequestSchema>;

export interface PdfFile {
  /** A single path segment that is valid on Android, iOS and Windows. */
  fileName: string;
  base64: string;
}

export interface ReportsCallables {
  createPlanPdf(request: PlanPdfRequest): PdfFile;
  createProgressPdf(request: ProgressPdfRequest): PdfFile;
}
