import type { PdfFile } from '@sorrel/domain';
import type { ReportMetadata } from './authorizeReport';
import { buildPdfFileName } from './buildPdfFileName';
import { createPdfWriter, type PdfWriter } from './createPdfWriter';
import { CONTENT_BOTTOM, CONTENT_LEFT, CONTENT_WIDTH, MARGINS } from './pdfTheme';
import type { ReportLocale } from './reportLocale';

const COLUMN_GAP = 14;
const MARGIN_TEXT_WIDTH = CONTENT_WIDTH - 120;

interface Report {
  metadata: ReportMetadata;
  locale: ReportLocale;
  /** The translated document type, such as "Treatment plan". */
  typeLabel: string;
  title: string;
  /** Shown between the patient and the issue date. */
  dateDetail: { label: string; value: string };
}

function drawTitleBlock(writer: PdfWriter, { metadata, locale, title, dateDetail }: Report): void {
  const { document } = writer;
  writer.drawText(metadata.practiceName, 'heading', { y: MARGINS.top - 24, width: MARGIN_TEXT_WIDTH });
  const dividerY = document.y + 8;
  writer.drawDivider(dividerY);
  writer.drawText(title.replace(/\s*\n\s*/g, ' '), 'title', { y: dividerY + 20 });

  const columns = [
    { label: locale.labels.patient, value: metadata.patientName, width: 165 },
    { ...dateDetail, width: 190 },
    { label: locale.labels.issueDate, value: locale.formatDate(metadata.issueDate), width: 100 },
  ];
  const top = document.y + 12;
  let bottom = top;
  let x = CONTENT_LEFT;
  for (const { label, value, width } of columns) {
    writer.drawText(label, 'caption', { x, y: top, width });
    writer.drawText(value, 'cell', { x, width });
    bottom = Math.max(bottom, document.y);
    x += width + COLUMN_GAP;
  }
  document.y = bottom;
}

function drawHeadersAndFooters(writer: PdfWriter, { metadata, locale, typeLabel, title }: Report): void {
  const pageCount = writer.document.bufferedPageRange().count;
  const headerY = MARGINS.top - 34;
  const footerY = CONTENT_BOTTOM + 24;

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    writer.document.switchToPage(pageIndex);
    if (pageIndex > 0) {
      writer.drawSingleLine(metadata.practiceName, 'label', { y: headerY, width: MARGIN_TEXT_WIDTH });
      writer.drawSingleLine(typeLabel, 'caption', { y: headerY, align: 'right' });
      writer.drawDivider(headerY + 18);
    } else if (title !== typeLabel) {
      writer.drawSingleLine(typeLabel, 'caption', { y: MARGINS.top - 19, align: 'right' });
    }
    writer.drawDivider(footerY - 7);
    writer.drawSingleLine(metadata.patientName, 'caption', { y: footerY, width: MARGIN_TEXT_WIDTH });
    const pageLabel = locale.labels.formatPageNumber(pageIndex + 1, pageCount);
    writer.drawSingleLine(pageLabel, 'caption', { y: footerY, align: 'right' });
  }
}

/** Renders the title block, the output of `drawBody`, and each page's header and footer. */
export async function renderReport(report: Report, drawBody: (writer: PdfWriter) => void): Promise<PdfFile> {
  const { metadata, locale, typeLabel } = report;
  const writer = await createPdfWriter(typeLabel, locale.languageTag);
  drawTitleBlock(writer, report);
  drawBody(writer);
  drawHeadersAndFooters(writer, report);

  return {
    fileName: buildPdfFileName(`${typeLabel} ${metadata.issueDate} - ${metadata.patientName}`),
    base64: (await writer.finishDocument()).toString('base64'),
  };
}
