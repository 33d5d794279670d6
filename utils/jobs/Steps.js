// Building blocks for generators that yield their progress, from 0 to 1. Slices.js runs them.

const ITEMS_PER_STEP = 16

export function* forEachInSteps(items, visit) {
  for (let index = 0; index < items.length; index++) {
    visit(items[index])
    if (index % ITEMS_PER_STEP === 0) yield index / items.length
  }
}

export function* mapInSteps(items, convert) {
  const results = []
  yield* forEachInSteps(items, (item) => results.push(convert(item)))
  return results
}

/** Runs `steps` as the stretch of a longer job that lies between the shares `from` and `to`. */
export function* stage(from, to, steps) {
  let step = steps.next()
  while (!step.done) {
    yield from + (to - from) * step.value
    step = steps.next()
  }
  return step.value
}
