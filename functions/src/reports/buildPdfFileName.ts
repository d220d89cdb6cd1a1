/** At four UTF-8 bytes per code point, the name and its extension fit the 255-byte limit of phone file systems. */
const MAX_CODE_POINT_COUNT = 60;

/** Reduces `description`, which must start with a letter, to letters, digits, spaces and hyphens. */
export function buildPdfFileName(description: string): string {
  const baseName = description
    .normalize('NFC')
    .replace(/['’\p{Variation_Selector}]/gu, '')
    .replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ');
  const truncatedName = Array.from(baseName).slice(0, MAX_CODE_POINT_COUNT).join('');
  return `${truncatedName.replace(/[ -]+$/, '')}.pdf`;
}
