export type CommunityCallables = Record<never, never>;
export type CommunityErrorReason = never;
