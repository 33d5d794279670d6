import * as fc from 'fast-check'

/** Numbers spread evenly. fast-check's liking for round ones would put points exactly on edges. */
export function anyBetween(min, max) {
  return fc.noBias(fc.nat(1e9)).map((whole) => min + ((max - min) * whole) / 1e9)
}
