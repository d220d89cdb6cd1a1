import {
  calculatePaymentTotals,
  getCurrencyDigits,
  getPaymentPeriodRange,
  listPaymentCurrencies,
  roundToCurrency,
} from '@sorrel/domain';

describe('getPaymentPeriodRange', () => {
  test.each([
    ['today', '2027-02-02', '2027-02-01T23:00Z', '2027-02-02T23:00Z'],
    ['this_week', '2027-01-03', '2026-12-27T23:00Z', '2027-01-03T23:00Z'],
    ['this_month', '2027-03-31', '2027-02-28T23:00Z', '2027-03-31T22:00Z'],
    ['last_month', '2027-01-08', '2026-11-30T23:00Z', '2026-12-31T23:00Z'],
    ['last_month', '2028-03-31', '2028-01-31T23:00Z', '2028-02-29T23:00Z'],
  ])('bounds %s on %s by midnight in the practice time zone', (kind, today, start, end) => {
    expect(getPaymentPeriodRange({ kind }, today, 'Europe/Madrid')).toEqual({
      start: Date.parse(start),
      end: Date.parse(end),
    });
  });

  test.each([
    ['2027-01-04', '2027-01-06'],
    ['2027-01-06', '2027-01-04'],
  ])('includes both dates of the custom period %s to %s', (firstDate, lastDate) => {
    const range = getPaymentPeriodRange({ kind: 'custom', firstDate, lastDate }, '2027-01-08', 'UTC');

    expect(range).toEqual({ start: Date.parse('2027-01-04'), end: Date.parse('2027-01-07') });
  });
});

describe('currencies', () => {
  test.each([
    ['CLP', 0],
    ['USD', 2],
    ['KWD', 3],
  ])('%s has %i decimals', (currency, expected) => {
    expect(getCurrencyDigits(currency)).toBe(expected);
  });

  test.each([
    [25000.4, 'CLP', 25000],
    [19.99, 'USD', 19.99],
    [1.005, 'USD', 1.01],
    [1.2504, 'KWD', 1.25],
    [1.2506, 'KWD', 1.251],
  ])('rounds %d %s to %d', (amount, currency, expected) => {
    expect(roundToCurrency(amount, currency)).toBe(expected);
  });

  test('lists the practice currency first and once', () => {
    expect(listPaymentCurrencies({ currency: 'EUR', paymentCurrencies: ['USD', 'EUR', 'BRL'] })).toEqual([
      'EUR',
      'BRL',
      'USD',
    ]);
  });
});

describe('calculatePaymentTotals', () => {
  test('counts only approved payments as received, per currency', () => {
    const payments = [
      { amount: 0.1, currency: 'EUR', state: 'approved' },
      { amount: 0.2, currency: 'EUR', state: 'approved' },
      { amount: 5, currency: 'EUR', state: 'refunded' },
      { amount: 7, currency: 'USD', state: 'approved' },
    ];

    expect(calculatePaymentTotals(payments, 'EUR')).toMatchObject([
      { currency: 'EUR', received: 0.3 },
      { currency: 'USD', received: 7 },
    ]);
  });

  test("calculates each state's share within its currency", () => {
    const payments = [
      { amount: 75, currency: 'EUR', state: 'approved' },
      { amount: 25, currency: 'EUR', state: 'pending' },
      { amount: 900, currency: 'USD', state: 'rejected' },
    ];

    expect(calculatePaymentTotals(payments, 'EUR')[0].byState).toEqual({
      approved: { amount: 75, share: 0.75 },
      pending: { amount: 25, share: 0.25 },
      rejected: { amount: 0, share: 0 },
      refunded: { amount: 0, share: 0 },
    });
  });

  test('returns zero in the practice currency alone for a period without payments', () => {
    expect(calculatePaymentTotals([{ amount: 0, currency: 'USD', state: 'approved' }], 'EUR')).toMatchObject([
      { currency: 'EUR', received: 0, byState: { approved: { share: 0 } } },
    ]);
  });
});
