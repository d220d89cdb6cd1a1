import { parseRecord, planSchema, type PdfFile, type PlanPdfRequest } from '@sorrel/domain';
import { assertAllowed } from '../core/authorization';
import type { CallContext } from '../core/context';
import { authorizeReport } from './authorizeReport';
import { drawTextSection } from './drawTextSection';
import { renderReport } from './renderReport';
import { createReportLocale } from './reportLocale';

export async function createPlanPdf(context: CallContext, { planId, language }: PlanPdfRequest): Promise<PdfFile> {
  const plan = parseRecord(planSchema, await context.firestore.doc(`plans/${planId}`).get());
  assertAllowed(plan);
  const metadata = await authorizeReport(context, plan.patientId);

  const locale = createReportLocale(language, metadata.timeZone);
  const { labels } = locale;
  const dateDetail = { label: labels.startDate, value: locale.formatDate(plan.startDate) };
  const title = plan.title || labels.plan;

  return renderReport({ metadata, locale, typeLabel: labels.plan, title, dateDetail }, (writer) => {
    drawTextSection(writer, labels.goals, plan.goals);
    drawTextSection(writer, labels.content, plan.content);
  });
}
