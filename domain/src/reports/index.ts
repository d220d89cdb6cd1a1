export type ReportsCallables = Record<never, never>;
export type ReportsErrorReason = never;
