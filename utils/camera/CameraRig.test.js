import { viewWith } from '../../tests/support/cameras'
import { createTestRig } from '../../tests/support/cameraRig'
import { flightTo } from './Motions'

const PARIS = viewWith({ lat: 48.86, lon: 2.35 }).camera
const OSLO = viewWith({ lat: 59.91, lon: 10.75 }).camera

test('listeners hear only the last of the moves made within a frame', () => {
  const { rig } = createTestRig()
  const listener = jest.fn()
  rig.subscribe(listener)
  rig.moveTo(PARIS)
  rig.moveTo(OSLO)
  jest.runAllTimers()
  expect(listener.mock.calls).toEqual([[viewWith(OSLO)]])
})

test('the camera settles only when the last gesture lets go', () => {
  const { rig, onSettle } = createTestRig()
  rig.hold()
  rig.hold()
  rig.moveTo(PARIS)
  rig.release()
  rig.moveTo(OSLO)
  rig.release()
  expect(onSettle.mock.calls).toEqual([[viewWith(OSLO)]])
})

test('a flight reports its destination before it has moved', () => {
  const { rig, onSettle } = createTestRig()
  rig.play(flightTo(rig.getView(), PARIS))
  expect(onSettle.mock.calls).toEqual([[viewWith(PARIS)]])
})

test('a flight ends exactly on its destination', () => {
  const { rig } = createTestRig()
  rig.play(flightTo(rig.getView(), PARIS))
  jest.runAllTimers()
  expect(rig.getView().camera).toBe(PARIS)
})

test('a flight that a finger catches settles where it was caught', () => {
  const { rig, onSettle } = createTestRig()
  rig.play(flightTo(rig.getView(), PARIS))
  jest.advanceTimersByTime(500)
  const caught = rig.getView()
  rig.hold()
  rig.release()
  jest.runAllTimers()
  expect(onSettle).toHaveBeenLastCalledWith(caught)
})

test('the rig is busy from the start of a motion to its end', () => {
  const { rig, onBusyChange } = createTestRig()
  rig.play(flightTo(rig.getView(), PARIS))
  expect(onBusyChange).toHaveBeenLastCalledWith(true)
  jest.runAllTimers()
  expect(onBusyChange).toHaveBeenLastCalledWith(false)
})

test('a stopped rig asks for no more frames', () => {
  const { rig } = createTestRig()
  rig.play(flightTo(rig.getView(), PARIS))
  rig.stop()
  expect(jest.getTimerCount()).toBe(0)
})
