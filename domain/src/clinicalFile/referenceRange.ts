import type { TestValue } from '../records/testResult';

/** `ambiguous`: the result depends on whether a separator, as in `1,200`, marks thousands or decimals. */
export type ReferenceRangeStatus = 'below' | 'within' | 'above' | 'ambiguous' | 'unknown';

interface Bound {
  numberText: string;
  isInclusive: boolean;
}

/** An exact value has two equal bounds. */
interface Interval {
  lower?: Bound;
  upper?: Bound;
}

const NUMBER = '([-+]?[.,]?\\d[\\d.,]*)';
const UNIT = '(?:[a-zµμ%/]\\D*)?';
const COMPARISON_PATTERN = new RegExp(`^(<=|>=|[<>≤≥])?${NUMBER}${UNIT}$`, 'i');
const BOUNDS_PATTERN = new RegExp(`^${NUMBER}%?(?:-|to|a|até)${NUMBER}${UNIT}$`, 'i');
const GROUPED_NUMBER_PATTERNS = {
  ',': /^[-+]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/,
  '.': /^[-+]?[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/,
};

/** Parses `130`, `< 5`, `≥ 40` or `3,5 – 5,0 mmol/L`. Any other `text` gives an interval with no bound. */
function parseInterval(text: string): Interval {
  const compactText = text.replace(/\s/g, '').replace(/[‐-―−]/g, '-');
  const [, lowerText, upperText] = BOUNDS_PATTERN.exec(compactText) ?? [];
  if (lowerText && upperText) {
    return { lower: { numberText: lowerText, isInclusive: true }, upper: { numberText: upperText, isInclusive: true } };
  }

  const [, operator, numberText] = COMPARISON_PATTERN.exec(compactText) ?? [];
  if (!numberText) return {};
  const bound = { numberText, isInclusive: operator !== '<' && operator !== '>' };
  if (!operator) return { lower: bound, upper: bound };
  return /[<≤]/.test(operator) ? { upper: bound } : { lower: bound };
}

function parseBound({ numberText }: Bound, groupSeparator: string): number {
  return Number(numberText.split(groupSeparator).join('').replace(',', '.'));
}

/** Returns each thousands separator that is consistent with all of `bounds`. An empty string stands for none. */
function listGroupSeparators(bounds: Bound[]): string[] {
  const separators = Object.entries(GROUPED_NUMBER_PATTERNS)
    .filter(([separator, pattern]) =>
      bounds.every(({ numberText }) => !numberText.includes(separator) || pattern.test(numberText)),
    )
    .map(([separator]) => separator);
  return ['', ...separators].filter((separator) =>
    bounds.every((bound) => Number.isFinite(parseBound(bound, separator))),
  );
}

/** True when every number in `first` is less than every number in `second`. */
function isEntirelyBelow(first: Interval, second: Interval, groupSeparator: string): boolean {
  if (!first.upper || !second.lower) return false;
  const difference = parseBound(second.lower, groupSeparator) - parseBound(first.upper, groupSeparator);
  return first.upper.isInclusive && second.lower.isInclusive ? difference > 0 : difference >= 0;
}

function compareIntervals(value: Interval, range: Interval, groupSeparator: string): ReferenceRangeStatus {
  const isRangeReversed = isEntirelyBelow(range, range, groupSeparator);
  if (isRangeReversed || !(range.lower ?? range.upper)) return 'unknown';
  if (isEntirelyBelow(value, range, groupSeparator)) return 'below';
  if (isEntirelyBelow(range, value, groupSeparator)) return 'above';
  return value.lower && value.lower === value.upper ? 'within' : 'unknown';
}

/** Returns `unknown` when `value` or `referenceRange` is blank or is not numeric, such as `Negative`. */
export function getReferenceRangeStatus(testValue: Pick<TestValue, 'value' | 'referenceRange'>): ReferenceRangeStatus {
  const value = parseInterval(testValue.value);
  const range = parseInterval(testValue.referenceRange);
  const bounds = [value.lower, value.upper, range.lower, range.upper].filter((bound) => bound !== undefined);
  const statuses = listGroupSeparators(bounds)
    .map((groupSeparator) => compareIntervals(value, range, groupSeparator))
    .filter((status) => status !== 'unknown');
  return new Set(statuses).size > 1 ? 'ambiguous' : (statuses[0] ?? 'unknown');
}
