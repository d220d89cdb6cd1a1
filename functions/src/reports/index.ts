import { planPdfRequestSchema, progressPdfRequestSchema } from '@sorrel/domain';
import type { CallableOptions } from 'firebase-functions/https';
import type { ServerContext } from '../core/context';
import { defineCallable } from '../core/defineCallable';
import { createPlanPdf } from './createPlanPdf';
import { createProgressPdf } from './createProgressPdf';

/** Each request holds the parsed fonts and all of its pages in memory. */
const PDF_OPTIONS: CallableOptions = { memory: '512MiB', concurrency: 4 };

export function createReportsFunctions(context: ServerContext) {
  return {
    createPlanPdf: defineCallable(context, planPdfRequestSchema, createPlanPdf, PDF_OPTIONS),
    createProgressPdf: defineCallable(context, progressPdfRequestSchema, createProgressPdf, PDF_OPTIONS),
  };
}
