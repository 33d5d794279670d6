import { layOutPins } from './PinLayout'

const CAMERA = { lat: 0, lon: 180, zoom: 17, headingDeg: 0, tiltDeg: 0 }
const VIEWPORT = { widthPt: 390, heightPt: 666, focalLengthPt: 1200 }
const DEGREES_A_POINT = 360 / (256 * 2 ** 17)

/** The pins for places that lie so many points right of the middle, across longitude 180. */
function pinsAt(...offsetsPt) {
  const places = offsetsPt.map((rightPt) => ({
    rightPt,
    lat: 0,
    lon: -180 + rightPt * DEGREES_A_POINT,
  }))
  return layOutPins(places, CAMERA, VIEWPORT).map(({ place, isNamed }) => [place.rightPt, isNamed])
}

test('places with room between them are all named', () => {
  expect(pinsAt(0, 150)).toEqual([
    [0, true],
    [150, true],
  ])
})

test('of two close pins, the one nearer the middle keeps its name', () => {
  expect(pinsAt(60, 10)).toEqual([
    [10, true],
    [60, false],
  ])
})

test('a pin that would lie under another is left out', () => {
  expect(pinsAt(0, 5)).toEqual([[0, true]])
})

test('a place far outside the view has no pin', () => {
  expect(pinsAt(1000)).toEqual([])
})
