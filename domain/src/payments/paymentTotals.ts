import type { Payment, PaymentState } from '../records/payment';
import type { Practice } from '../records/practice';
import { roundToCurrency } from './currency';

/** One payment, or the result of a `sum()` aggregation over one state and currency. */
export type PaymentSum = Pick<Payment, 'amount' | 'currency' | 'state'>;

interface StateTotal {
  amount: number;
  /** The fraction, from 0 to 1, of the currency's amount across all states. */
  share: number;
}

export interface CurrencyTotals {
  currency: string;
  /** The amount of approved payments. */
  received: number;
  byState: Record<PaymentState, StateTotal>;
}

function sumAmounts(sums: PaymentSum[]): number {
  return sums.reduce((total, sum) => total + sum.amount, 0);
}

function calculateCurrencyTotals(sums: PaymentSum[], currency: string): CurrencyTotals {
  const currencySums = sums.filter((sum) => sum.currency === currency);
  const totalAmount = sumAmounts(currencySums);

  function calculateStateTotal(state: PaymentState): StateTotal {
    const amount = sumAmounts(currencySums.filter((sum) => sum.state === state));
    return { amount: roundToCurrency(amount, currency), share: totalAmount > 0 ? amount / totalAmount : 0 };
  }

  const byState = {
    approved: calculateStateTotal('approved'),
    pending: calculateStateTotal('pending'),
    rejected: calculateStateTotal('rejected'),
    refunded: calculateStateTotal('refunded'),
  };
  return { currency, received: byState.approved.amount, byState };
}

/** Returns the currencies to aggregate: the practice's own, then the others alphabetically. */
export function listPaymentCurrencies(practice: Pick<Practice, 'currency' | 'paymentCurrencies'>): string[] {
  return [...new Set([practice.currency, ...[...practice.paymentCurrencies].sort()])];
}

/** Returns the totals of `practiceCurrency`, then of each other currency that has a non-zero amount in `sums`. */
export function calculatePaymentTotals(sums: PaymentSum[], practiceCurrency: string): CurrencyTotals[] {
  const paymentCurrencies = sums.filter((sum) => sum.amount !== 0).map((sum) => sum.currency);
  const currencies = listPaymentCurrencies({ currency: practiceCurrency, paymentCurrencies });
  return currencies.map((currency) => calculateCurrencyTotals(sums, currency));
}
