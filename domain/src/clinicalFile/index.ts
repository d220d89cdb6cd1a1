export type ClinicalFileCallables = Record<never, never>;
export type ClinicalFileErrorReason = never;
