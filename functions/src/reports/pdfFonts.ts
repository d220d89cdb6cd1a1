import { readFile } from 'node:fs/promises';
import type { Font } from 'fontkit';

export type FontName = 'regular' | 'semiBold' | 'math' | 'symbols' | 'emoji';

/** `path` also identifies the font to PDFKit. */
export type PdfFont = Pick<Font, 'hasGlyphForCodePoint'> & { path: string };

async function loadFont(path: string): Promise<PdfFont> {
  const { create: createFont } = await import('fontkit');
  const font = createFont(await readFile(path));
  if (!('hasGlyphForCodePoint' in font)) throw new Error(`${path} is a font collection, not a font`);
  return { path, hasGlyphForCodePoint: (codePoint) => font.hasGlyphForCodePoint(codePoint) };
}

export async function loadFonts(): Promise<Record<FontName, PdfFont>> {
  const [regular, semiBold, math, symbols, emoji] = await Promise.all([
    loadFont(require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf')),
    loadFont(require.resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf')),
    loadFont(require.resolve('@expo-google-fonts/noto-sans-math/400Regular/NotoSansMath_400Regular.ttf')),
    loadFont(require.resolve('@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf')),
    loadFont(require.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf')),
  ]);
  return { regular, semiBold, math, symbols, emoji };
}
