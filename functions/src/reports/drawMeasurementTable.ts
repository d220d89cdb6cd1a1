import type { MeasurementRow } from '@sorrel/domain';
import type { PdfWriter } from './createPdfWriter';
import { MEASUREMENT_UNITS } from './measurementUnits';
import { COLORS, CONTENT_LEFT, CONTENT_WIDTH, type TextStyleName } from './pdfTheme';
import type { ReportLocale } from './reportLocale';

const ROW_HEIGHT = 21;
const CELL_PADDING = 6;
const COLUMNS = [
  { field: 'date', width: 112, align: 'left' },
  { field: 'weightKg', width: 68, align: 'right' },
  { field: 'heightCm', width: 72, align: 'right' },
  { field: 'bmi', width: 48, align: 'right' },
  { field: 'waistCm', width: 76, align: 'right' },
  { field: 'bodyFatPct', width: 107, align: 'right' },
] as const;

type ColumnField = (typeof COLUMNS)[number]['field'];

function drawRow(writer: PdfWriter, styleName: TextStyleName, formatCell: (field: ColumnField) => string): void {
  const top = writer.document.y;
  let x = CONTENT_LEFT + CELL_PADDING;
  for (const { field, width, align } of COLUMNS) {
    writer.drawSingleLine(formatCell(field), styleName, { x, y: top + 4, width: width - 2 * CELL_PADDING, align });
    x += width;
  }
  writer.document.y = top + ROW_HEIGHT;
  writer.drawDivider(writer.document.y);
}

function drawHeaderRow(writer: PdfWriter, { labels }: ReportLocale): void {
  writer.document.rect(CONTENT_LEFT, writer.document.y, CONTENT_WIDTH, ROW_HEIGHT).fill(COLORS.surface);
  drawRow(writer, 'label', (field) =>
    field === 'date' || field === 'bmi' ? labels[field] : `${labels[field]} (${MEASUREMENT_UNITS[field]})`,
  );
}

/** Draws `rows` in the given order, repeating the header row on each page. */
export function drawMeasurementTable(writer: PdfWriter, locale: ReportLocale, rows: MeasurementRow[]): void {
  writer.drawHeading(locale.labels.measurements, 2 * ROW_HEIGHT);
  if (rows.length === 0) {
    writer.drawText(locale.labels.noMeasurements, 'body');
    return;
  }

  drawHeaderRow(writer, locale);
  for (const row of rows) {
    if (!writer.canFitHeight(ROW_HEIGHT)) {
      writer.document.addPage();
      drawHeaderRow(writer, locale);
    }
    drawRow(writer, 'cell', (field) => {
      if (field === 'date') return locale.formatInstant(row.takenAt);
      const value = row[field];
      return value === null ? '–' : locale.formatDecimal(value);
    });
  }
}
