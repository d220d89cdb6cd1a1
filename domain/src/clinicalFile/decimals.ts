const DECIMAL_INPUT_PATTERN = /^(\d+(?:[.,]\d*)?|[.,]\d+)\s*(?:(?:kgs?|kilos?|cms?)\.?|%)?$/i;
/** Fewer than the 15 significant digits that a double preserves, so that accumulated error is discarded. */
const SIGNIFICANT_DIGIT_COUNT = 14;

/**
 * Parses an unsigned number with a decimal point or comma and an optional metric unit, such as ` 81,5 kg`.
 * Returns null for any other `text`.
 */
export function parseDecimalInput(text: string): number | null {
  const numberText = DECIMAL_INPUT_PATTERN.exec(text.trim())?.[1];
  const value = Number(numberText?.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Rounds half away from zero as decimal arithmetic does: 48 / 1.6², which evaluates to 18.7499…, gives 18.8. */
export function roundDecimal(value: number, fractionDigitCount: number): number {
  const scale = 10 ** fractionDigitCount;
  const magnitude = Math.round(Number((Math.abs(value) * scale).toPrecision(SIGNIFICANT_DIGIT_COUNT))) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
