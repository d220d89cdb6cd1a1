import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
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
import { toPrintableText } from './toPrintableText';

const HEADING_MARGIN_TOP = 22;
const HEADING_MARGIN_BOTTOM = 8;
const HEADING_HEIGHT = 18;

/** By default, text starts at the left margin and the current `y`, and wraps at the right margin. */
interface TextOptions extends PDFKit.Mixins.TextOptions {
  x?: number;
  y?: number;
}

/** Returns an A4 document and the drawing operations that apply the theme to it. */
export async function createPdfWriter(title: string, languageTag: string) {
  const [{ default: PdfDocument }, { create: createFont }] = await Promise.all([import('pdfkit'), import('fontkit')]);
  const regularFontPath = require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
  const semiBoldFontPath = require.resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf');
  const regularFont = createFont(await readFile(regularFontPath));
  if (!('hasGlyphForCodePoint' in regularFont)) throw new Error(`${regularFontPath} is a font collection, not a font`);
  const hasGlyph = (character: string) => regularFont.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);

  const document = new PdfDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margins: MARGINS,
    bufferPages: true,
    lang: languageTag,
    info: { Title: title, Creator: 'Sorrel' },
  });
  document.registerFont('regular', regularFontPath).registerFont('semiBold', semiBoldFontPath);

  function applyStyle(styleName: TextStyleName): PDFKit.PDFDocument {
    const { font, size, color } = TEXT_STYLES[styleName];
    return document.font(font).fontSize(size).fillColor(color);
  }

  function measureTextWidth(text: string, styleName: TextStyleName): number {
    return applyStyle(styleName).widthOfString(toPrintableText(text, hasGlyph));
  }

  /** Wraps `text` across lines and pages, and moves `document.y` below it. */
  function drawText(text: string, styleName: TextStyleName, options: TextOptions = {}): void {
    const { x = CONTENT_LEFT, y = document.y, ...layoutOptions } = options;
    // PDFKit does not advance `document.y` for an empty string.
    const printableText = toPrintableText(text, hasGlyph).trim() || ' ';
    applyStyle(styleName).text(printableText, x, y, { width: CONTENT_RIGHT - x, ...layoutOptions });
  }

  /** Truncates `text` to one line with an ellipsis. Adds no page, so it can draw in the margins. */
  function drawSingleLine(text: string, styleName: TextStyleName, options: TextOptions): void {
    drawText(text.replace(/\s+/g, ' '), styleName, {
      height: TEXT_STYLES[styleName].size * 2,
      ellipsis: true,
      ...options,
    });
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
