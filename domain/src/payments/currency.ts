/** Returns the number of decimals of the ISO 4217 code `currency`: 0 for CLP, 2 for USD, 3 for KWD. */
export function getCurrencyDigits(currency: string): number {
  return new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ?? 2;
}

/** Rounds `amount` half up to the decimals of `currency`. */
export function roundToCurrency(amount: number, currency: string): number {
  const scale = 10 ** getCurrencyDigits(currency);
  // 15 significant digits discard the binary representation error: 1.005 * 100 evaluates to 100.49999999999999.
  return Math.round(Number((amount * scale).toPrecision(15))) / scale;
}
