export type PatientsCallables = Record<never, never>;
export type PatientsErrorReason = never;
