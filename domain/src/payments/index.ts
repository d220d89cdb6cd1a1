export * from './currency';
export * from './paymentPeriods';
export * from './paymentTotals';
