import { buffer } from 'node:stream/consumers';
import { normalizeText, truncateLine, wrapParagraph } from './layoutText';
import { loadFonts } from './pdfFonts';
import {
  COLORS,
  CONTENT_BOTTOM,
  CONTENT_LEFT,
  CONTENT_RIGHT,
  MARGINS,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  TEXT_STYLES,
  type TextStyleName,
} from './pdfTheme';
import { splitFontRuns } from './splitFontRuns';

const HEADING_MARGIN_TOP = 22;
const HEADING_MARGIN_BOTTOM = 8;
const HEADING_HEIGHT = 18;
// Noto Sans metrics, as multiples of the font size. Every font is set on this baseline and line height.
const ASCENT_RATIO = 1.069;
const LINE_HEIGHT_RATIO = 1.362;
/** The fraction of a line's unused width that precedes its text. */
const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

/** By default, text starts at the left margin and the current `y`, and wraps at the right margin. */
interface TextOptions {
  x?: number;
  y?: number;
  width?: number;
  align?: keyof typeof ALIGNMENT_RATIOS;
  lineGap?: number;
}

/** Returns an A4 document and the drawing operations that apply the theme to it. */
export async function createPdfWriter(title: string, languageTag: string) {
  const [{ default: PdfDocument }, fonts] = await Promise.all([import('pdfkit'), loadFonts()]);
  const document = new PdfDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margins: MARGINS,
    bufferPages: true,
    lang: languageTag,
    info: { Title: title, Creator: 'Sorrel' },
  });

  function measureTextWidth(text: string, styleName: TextStyleName): number {
    const { font, size } = TEXT_STYLES[styleName];
    return splitFontRuns(text, font, fonts).reduce(
      (width, run) => width + document.font(run.font.path, size).widthOfString(run.text),
      0,
    );
  }

  /** Draws `line` without wrapping or adding a page, and moves `document.y` below it. */
  function drawLine(line: string, styleName: TextStyleName, options: Required<TextOptions>): void {
    const { x, y, width, align, lineGap } = options;
    const { font, size, color } = TEXT_STYLES[styleName];
    document.fillColor(color);
    document.x = x + (width - measureTextWidth(line, styleName)) * ALIGNMENT_RATIOS[align];
    document.y = y + size * ASCENT_RATIO;
    for (const run of splitFontRuns(line, font, fonts)) {
      document.font(run.font.path, size).text(run.text, { lineBreak: false, baseline: 'alphabetic' });
    }
    document.y = y + size * LINE_HEIGHT_RATIO + lineGap;
  }

  function applyDefaults({ x = CONTENT_LEFT, ...options }: TextOptions): Required<TextOptions> {
    return { x, y: document.y, width: CONTENT_RIGHT - x, align: 'left', lineGap: 0, ...options };
  }

  /** Wraps `text` across lines and pages, and moves `document.y` below it. */
  function drawText(text: string, styleName: TextStyleName, options: TextOptions = {}): void {
    const layout = applyDefaults(options);
    const lines = normalizeText(text)
      .trim()
      .split('\n')
      .flatMap((paragraph) => wrapParagraph(paragraph, layout.width, (part) => measureTextWidth(part, styleName)));
    document.y = layout.y;
    for (const line of lines) {
      if (!canFitHeight(TEXT_STYLES[styleName].size * LINE_HEIGHT_RATIO)) document.addPage();
      drawLine(line, styleName, { ...layout, y: document.y });
    }
  }

  /** Truncates `text` to one line with an ellipsis. Adds no page, so it can draw in the margins. */
  function drawSingleLine(text: string, styleName: TextStyleName, options: TextOptions): void {
    const layout = applyDefaults(options);
    const fullLine = normalizeText(text).replace(/\s+/g, ' ').trim();
    const line = truncateLine(fullLine, layout.width, (part) => measureTextWidth(part, styleName));
    drawLine(line, styleName, layout);
  }

  function drawDivider(y: number, left: number = CONTENT_LEFT): void {
    document.moveTo(left, y).lineTo(CONTENT_RIGHT, y).lineWidth(0.5).stroke(COLORS.divider);
  }

  function canFitHeight(height: number): boolean {
    return document.y + height <= CONTENT_BOTTOM;
  }

  /** Starts a new page unless the heading and `contentHeight` below it fit on the current one. */
  function drawHeading(text: string, contentHeight: number): void {
    document.y += HEADING_MARGIN_TOP;
    if (!canFitHeight(HEADING_HEIGHT + HEADING_MARGIN_BOTTOM + contentHeight)) document.addPage();
    drawText(text, 'heading');
    document.y += HEADING_MARGIN_BOTTOM;
  }

  function finishDocument(): Promise<Buffer> {
    document.end();
    return buffer(document);
  }

  return {
    document,
    measureTextWidth,
    drawText,
    drawSingleLine,
    drawDivider,
    canFitHeight,
    drawHeading,
    finishDocument,
  };
}
export type PdfWriter = Awaited<ReturnType<typeof createPdfWriter>>;
