import { moveEnd, nearestEndTo } from './TimeRange'

const at = (hour, minute = 0) => hour * 60 + minute
const AFTERNOON = { fromMinute: at(13), toMinute: at(17) }

test('a touch picks up the nearer end', () => {
  expect(nearestEndTo(at(14, 50), AFTERNOON)).toBe('fromMinute')
  expect(nearestEndTo(at(15, 10), AFTERNOON)).toBe('toMinute')
})

test('an end goes to the nearest half hour', () => {
  expect(moveEnd(AFTERNOON, 'fromMinute', at(9, 20)).fromMinute).toBe(at(9, 30))
})

test('an end stops half an hour short of the other', () => {
  expect(moveEnd(AFTERNOON, 'fromMinute', at(20)).fromMinute).toBe(at(16, 30))
  expect(moveEnd(AFTERNOON, 'toMinute', at(8)).toMinute).toBe(at(13, 30))
})

test('an end stops at midnight', () => {
  expect(moveEnd(AFTERNOON, 'fromMinute', at(-2)).fromMinute).toBe(0)
  expect(moveEnd(AFTERNOON, 'toMinute', at(26)).toMinute).toBe(at(24))
})
