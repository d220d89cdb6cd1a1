export type ConsultationsCallables = Record<never, never>;
export type ConsultationsErrorReason = never;
