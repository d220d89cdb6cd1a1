/** Text lengths are in UTF-16 code units, as `String.length` and the security rules' `size()` count them. */
export const LIMITS = {
  nameLength: 200,
  messageLength: 5_000,
  postLength: 5_000,
  clinicalTextLength: 50_000,
  groupMemberCount: 200,
  fileSizeBytes: 20 * 1024 ** 2,
  clipDurationSeconds: 10 * 60,
} as const;
