export type ChatCallables = Record<never, never>;
export type ChatErrorReason = never;
