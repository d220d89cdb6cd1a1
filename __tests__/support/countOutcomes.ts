/** Resolves to `success`, the refusal's reason, or the message of an unexpected error. */
export function getOutcome(call) {
  return call.then(
    () => 'success',
    (error) => error.reason ?? error.message,
  );
}

/** Returns how many of `calls` ended with each outcome. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const outcome of await Promise.all(calls.map(getOutcome))) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
