import {
  listMeasurementPoints,
  listMeasurementRows,
  measurementSchema,
  parseRecords,
  type MeasurementRow,
  type PdfFile,
  type ProgressPdfRequest,
} from '@sorrel/domain';
import type { CallContext } from '../core/context';
import { authorizeReport } from './authorizeReport';
import { drawMeasurementTable } from './drawMeasurementTable';
import { drawProgressSummary } from './drawProgressSummary';
import { drawWeightChart } from './drawWeightChart';
import { renderReport } from './renderReport';
import { createReportLocale, type ReportLocale } from './reportLocale';

function formatPeriod(locale: ReportLocale, rows: MeasurementRow[]): string {
  const [latestRow, firstRow] = [rows[0], rows.at(-1)];
  if (!latestRow || !firstRow) return '–';
  const [firstDate, latestDate] = [locale.formatInstant(firstRow.takenAt), locale.formatInstant(latestRow.takenAt)];
  return firstDate === latestDate ? firstDate : `${firstDate} – ${latestDate}`;
}

export async function createProgressPdf(context: CallContext, request: ProgressPdfRequest): Promise<PdfFile> {
  const metadata = await authorizeReport(context, request.patientId);
  const snapshot = await context.firestore.collection('measurements').where('patientId', '==', request.patientId).get();
  const measurements = parseRecords(measurementSchema, snapshot.docs);
  const rows = listMeasurementRows(measurements);

  const locale = createReportLocale(request.language, metadata.timeZone);
  const title = locale.labels.progressReport;
  const dateDetail = { label: locale.labels.period, value: formatPeriod(locale, rows) };

  return renderReport({ metadata, locale, typeLabel: title, title, dateDetail }, (writer) => {
    drawProgressSummary(writer, locale, rows);
    drawWeightChart(writer, locale, listMeasurementPoints(measurements, 'weightKg'));
    drawMeasurementTable(writer, locale, rows);
  });
}
