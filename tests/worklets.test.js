import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { scheduleOnRN } from 'react-native-worklets'
import { BERLIN } from './support/cameras'
import { boxCaster } from './support/casters'
import { drag } from './support/gestures'
import { makePlaces } from './support/places'
import { press, renderApp } from './support/renderApp'
import { openReport } from './support/report'
import { isolate, namesOfAllWorklets, namesOfWorkletsRun } from './support/worklets'

jest.mock('react-native-reanimated', () =>
  require('./support/worklets').isolatingIn(jest.requireActual('react-native-reanimated'), [
    'useAnimatedProps',
    'useAnimatedReaction',
    'useAnimatedStyle',
    'useDerivedValue',
  ])
)
jest.mock('react-native-worklets', () =>
  require('./support/worklets').isolatingIn(jest.requireActual('react-native-worklets'), [
    'scheduleOnUI',
  ])
)

function dragIsolated(testId, distance, options) {
  const { handlers } = getByGestureTestId(testId)
  for (const name of Object.keys(handlers)) handlers[name] = isolate(handlers[name])
  return drag(testId, distance, options)
}

// A worklet that is listed as not run needs a step here that reaches it.
test('every worklet of the app runs in isolation, as on a phone', async () => {
  namesOfWorkletsRun.clear()
  const casters = [boxCaster({ center: BERLIN, northM: -20 })]
  await renderApp({
    at: BERLIN,
    casters,
    owns: 'lifetime',
    stored: { places: makePlaces(1, BERLIN) },
  })
  await dragIsolated('timeline', { x: -120 }, { velocityX: -600 })
  await press('Now')
  await press('Sun arc')
  await dragIsolated('sun-arc', { x: 40 })
  await openReport()

  expect([...namesOfWorkletsRun].sort()).toEqual(namesOfAllWorklets().sort())
})

describe('isolation refuses a worklet that', () => {
  test('calls a plain function', () => {
    const double = (value) => value * 2
    function worklet() {
      'worklet'
      return double(1)
    }
    expect(isolate(worklet)).toThrow('double, which is not a worklet')
  })

  test('names an outer constant in a default parameter', () => {
    const limit = 3
    function worklet(value = limit) {
      'worklet'
      return value
    }
    expect(isolate(worklet)).toThrow('limit is not defined')
  })

  test('captures a Date', () => {
    const date = new Date(0)
    function worklet() {
      'worklet'
      return date.getTime()
    }
    expect(() => isolate(worklet)).toThrow("date can't be copied")
  })

  test('schedules a function of its own making on the JS thread', () => {
    function worklet() {
      'worklet'
      scheduleOnRN(() => {})
    }
    expect(isolate(worklet)).toThrow('Not a function of the JS thread')
  })
})
