// Building blocks for jobs that yield their progress, from 0 to 1. Slices.js runs them.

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

/** Runs a job as the stretch of a longer one that lies between the shares `from` and `to`. */
export function* stage(from, to, job) {
  let step = job.next()
  while (!step.done) {
    yield from + (to - from) * step.value
    step = job.next()
  }
  return step.value
}
