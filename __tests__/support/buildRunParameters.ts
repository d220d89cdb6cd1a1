/** A failure prints its seed. Set SORREL_SEED to repeat it. SORREL_LONG_RUN=1 selects `longRunCount`. */
export function buildRunParameters(runCount, longRunCount) {
  const { SORREL_LONG_RUN, SORREL_SEED } = process.env;
  const isLongRun = SORREL_LONG_RUN === '1';
  const defaultSeed = isLongRun ? Date.now() : 1;
  return { numRuns: isLongRun ? longRunCount : runCount, seed: Number(SORREL_SEED ?? defaultSeed) };
}
