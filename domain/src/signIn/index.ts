export type SignInCallables = Record<never, never>;
export type SignInErrorReason = never;
