import { readBadge } from './support/badge'
import { boxCaster } from './support/casters'
import { pinchMap } from './support/gestures'
import { BALCONY, blockToTheSouth, houseOverTheSpot, LOW_BLOCK } from './support/parisBalcony'
import { TROMSO } from './support/places'
import { readSunnyStrip, renderParis } from './support/report'
import { dragTimelineLeft } from './support/viewedTime'

test.each([
  ['03:00', 'Sun down', 'sun at 10:39'],
  ['10:00', 'In shade', 'sun at 10:39'],
  ['12:00', 'In sun', 'until 14:58'],
  ['15:30', 'In shade', 'no more sun today'],
])('at %s the badge reads "%s, %s"', async (time, light, next) => {
  await renderParis({ casters: [LOW_BLOCK], now: `2027-12-21T${time}:00+01:00` })
  expect(readBadge()).toMatchObject({ light, next })
})

test('at solar noon the badge has the sun due south at its midwinter height', async () => {
  await renderParis({ now: '2027-12-21T12:49:00+01:00' })
  expect(readBadge()).toMatchObject({ bearingDeg: 180, elevationDeg: 18 })
})

test('the badge changes in the very minutes at which the strip does', async () => {
  await renderParis({ casters: [LOW_BLOCK] })
  const [[fromPt, toPt]] = readSunnyStrip()
  const lights = []
  let needlePt = 12 * 60
  for (const nextPt of [fromPt - 1, toPt - 1, fromPt, toPt]) {
    await dragTimelineLeft(nextPt - needlePt)
    needlePt = nextPt
    lights.push(readBadge().light)
  }
  expect(lights).toEqual(['In shade', 'In sun', 'In sun', 'In shade'])
})

test('a point inside a building is judged on its roof', async () => {
  await renderParis({ casters: [blockToTheSouth(), houseOverTheSpot()] })
  expect(readBadge().light).toBe('In sun · roof')
})

test('the midnight sun is given no end', async () => {
  const casters = [boxCaster({ center: TROMSO })]
  await renderParis({ at: TROMSO, casters, now: '2027-06-21T12:00:00+02:00' })
  expect(readBadge().next).toBe('past midnight')
})

test('the badge keeps its answer while zooming out loads more buildings', async () => {
  const load = jest.fn(async () => [LOW_BLOCK])
  await renderParis({ casterSource: { load } })
  load.mockClear().mockReturnValue(new Promise(() => {}))
  await pinchMap(1 / 4)
  expect(load).toHaveBeenCalled()
  expect(readBadge().next).toBe('until 14:58')
})

describe('missing data never reads as sunshine', () => {
  test.each([
    ['on uncovered ground', async () => []],
    ['while buildings load', () => new Promise(() => {})],
    ['when buildings fail to load', () => Promise.reject(new Error('Unreadable'))],
  ])('%s', async (_, load) => {
    await renderParis({ casterSource: { load } })
    expect(readBadge()).toMatchObject({ light: 'Sun up', next: undefined })
    expect(readSunnyStrip()).toEqual([])
  })
})

test('a far tower’s shadow on uncovered ground is still shade', async () => {
  const tower = boxCaster({ center: BALCONY, northM: -250, widthM: 30, heightM: 100 })
  await renderParis({ casters: [tower], now: '2027-12-21T12:49:00+01:00' })
  expect(readBadge()).toMatchObject({ light: 'In shade', next: undefined })
})
