import type { MeasurementRow } from '@sorrel/domain';
import type { PdfWriter } from './createPdfWriter';
import { MEASUREMENT_UNITS } from './measurementUnits';
import { COLORS, CONTENT_LEFT, CONTENT_WIDTH } from './pdfTheme';
import type { ReportLocale } from './reportLocale';

const SUMMARY_FIELDS = ['weightKg', 'bmi', 'waistCm', 'bodyFatPct'] as const;
const CARD_GAP = 6;
const CARD_PADDING = 9;
const CARD_HEIGHT = 94;
const CARD_WIDTH = (CONTENT_WIDTH + CARD_GAP) / SUMMARY_FIELDS.length - CARD_GAP;

/** Draws a card per recorded field, with its latest value and its change from the first. `rows` is newest first. */
export function drawProgressSummary(writer: PdfWriter, locale: ReportLocale, rows: MeasurementRow[]): void {
  const { labels } = locale;
  const cards = SUMMARY_FIELDS.flatMap((field) => {
    const [latestPoint, ...earlierPoints] = rows.flatMap(({ [field]: value, takenAt }) =>
      value === null ? [] : [{ value, takenAt }],
    );
    return latestPoint ? [{ field, latestPoint, firstPoint: earlierPoints.at(-1) }] : [];
  });
  if (cards.length === 0) return;

  writer.drawHeading(labels.summary, CARD_HEIGHT);
  const top = writer.document.y;
  for (const [cardIndex, { field, latestPoint, firstPoint }] of cards.entries()) {
    const left = CONTENT_LEFT + cardIndex * (CARD_WIDTH + CARD_GAP);
    const textBounds = { x: left + CARD_PADDING, width: CARD_WIDTH - CARD_PADDING };
    const unit = MEASUREMENT_UNITS[field];
    writer.document.roundedRect(left, top, CARD_WIDTH, CARD_HEIGHT, 6).fill(COLORS.surface);
    writer.drawText(labels[field], 'label', { ...textBounds, y: top + CARD_PADDING });
    writer.drawText(`${locale.formatDecimal(latestPoint.value)} ${unit}`, 'statistic', textBounds);
    writer.drawText(locale.formatInstant(latestPoint.takenAt), 'caption', textBounds);
    if (!firstPoint) continue;

    const difference = locale.formatDifference(latestPoint.value - firstPoint.value);
    const differenceUnit = field === 'bodyFatPct' ? labels.percentagePoints : unit;
    const firstDate = locale.formatInstant(firstPoint.takenAt);
    writer.drawText(`${difference} ${differenceUnit}`, 'label', { ...textBounds, y: writer.document.y + 7 });
    writer.drawText(labels.formatSince(firstDate), 'caption', textBounds);
  }
  writer.document.y = top + CARD_HEIGHT;
}
