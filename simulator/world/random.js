import {
  randomExponential,
  randomLcg,
  randomLogNormal,
  randomNormal
} from 'd3-random'

/** Every random choice in a world comes from here, so a seed repeats a run. */
export function createRandom(seed) {
  const source = randomLcg(seed)
  const logNormal = randomLogNormal.source(source)(0, 1)
  const normal = randomNormal.source(source)(0, 1)
  const exponential = randomExponential.source(source)(1)
  const between = (low, high) => low + source() * (high - low)
  const integer = (low, high) => Math.floor(between(low, high + 1))
  const hexByte = () => integer(0, 255).toString(16).padStart(2, '0')

  return {
    between,
    integer,
    chance: (probability) => source() < probability,
    pick: (items) => items[integer(0, items.length - 1)],
    normal: (mean, deviation) => mean + normal() * deviation,
    skewed: (median, spread) => median * logNormal() ** spread,
    wait: (mean) => exponential() * mean,
    hex: (bytes, separator = '') =>
      Array.from({ length: bytes }, hexByte).join(separator)
  }
}
