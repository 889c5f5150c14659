const { FUZZ = 1, FUZZ_SEED } = process.env

/** fast-check's options. By hand, FUZZ=100 runs a hundred times as many cases, and FUZZ_SEED other ones. */
export const fuzzRuns = (numRuns, seed = 1) => ({
  seed: Number(FUZZ_SEED ?? seed),
  numRuns: numRuns * Number(FUZZ)
})
