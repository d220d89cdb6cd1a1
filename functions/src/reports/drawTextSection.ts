import type { PdfWriter } from './createPdfWriter';
import { normalizeText } from './layoutText';
import { CONTENT_LEFT } from './pdfTheme';

const LINE_GAP = 2;
const LINE_HEIGHT = 17;
const PARAGRAPH_GAP = 9;
const MAX_INDENT_WIDTH = 96;
const MIN_MARKER_WIDTH = 12;
const LINE_PREFIX_PATTERN = /^(\s*)((?:[-–*•◦●○▪■□❖☐☑☒✓✔✗✘✅❌→➔➢➤]|\d{1,2}[.)])\s)?/;

/** A line that starts with a list marker wraps with a hanging indent. */
function drawSourceLine(writer: PdfWriter, line: string): void {
  const [prefix = '', indentation = '', listMarker = ''] = LINE_PREFIX_PATTERN.exec(line) ?? [];
  if (!writer.canFitHeight(LINE_HEIGHT)) writer.document.addPage();
  const { y } = writer.document;
  let x = CONTENT_LEFT + Math.min(writer.measureTextWidth(indentation, 'body'), MAX_INDENT_WIDTH);

  if (listMarker) {
    writer.drawSingleLine(listMarker, 'body', { x, y });
    x += Math.max(writer.measureTextWidth(listMarker, 'body'), MIN_MARKER_WIDTH);
  }
  writer.drawText(line.slice(prefix.length), 'body', { x, y, lineGap: LINE_GAP });
}

/** Draws `heading` and `text`, keeping line breaks and indentation. Draws nothing when `text` is blank. */
export function drawTextSection(writer: PdfWriter, heading: string, text: string): void {
  if (!text.trim()) return;
  writer.drawHeading(heading, 2 * LINE_HEIGHT);

  for (const paragraph of normalizeText(text)
    .trimEnd()
    .split(/\n\s*\n/)) {
    // The first line of a paragraph is often a subheading, so it is not left alone at the bottom of a page.
    if (!writer.canFitHeight(2 * LINE_HEIGHT)) writer.document.addPage();
    for (const line of paragraph.split('\n')) drawSourceLine(writer, line);
    writer.document.y += PARAGRAPH_GAP;
  }
  writer.document.y -= PARAGRAPH_GAP;
}
