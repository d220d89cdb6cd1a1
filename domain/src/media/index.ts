export type MediaCallables = Record<never, never>;
export type MediaErrorReason = never;
