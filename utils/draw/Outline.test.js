import * as fc from 'fast-check'
import { createLocalFrame } from '../geo/LocalFrame'
import { faultOfNewCorner, faultOfOutline, measureEdges } from './Outline'

const BERLIN = { lat: 52.52, lon: 13.405 }

/** Corners from metres east and north, written '0,0 10,0 10,10'. */
function outline(text, origin = BERLIN) {
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number)
    return createLocalFrame(origin).toLatLon({ x, y })
  })
}

/** Corners at even turns round a centre, which can't cross whatever their distances from it. */
function star(radiiM) {
  return radiiM.map((radiusM, index) => {
    const turnRad = (2 * Math.PI * index) / radiiM.length
    const corner = { x: radiusM * Math.cos(turnRad), y: radiusM * Math.sin(turnRad) }
    return createLocalFrame(BERLIN).toLatLon(corner)
  })
}

describe('faultOfOutline', () => {
  test.each([
    ['a triangle', '0,0 10,0 0,10'],
    ['a clockwise square', '0,0 0,10 10,10 10,0'],
    ['a U, whose arms end on one line', '0,0 30,0 30,30 20,30 20,10 10,10 10,30 0,30'],
    ['a corner in the middle of a wall', '0,0 5,0 10,0 10,10'],
    ['a corner just under 2 km away', '0,0 10,0 0,1980'],
    ['a fence 10 cm thick', '0,0 10,0 10,0.1 0,0.1'],
  ])('accepts %s', (name, corners) => {
    expect(faultOfOutline(outline(corners))).toBeNull()
  })

  test.each([
    ['two corners', '0,0 10,0', 'tooFewCorners'],
    ['a bow tie', '0,0 10,10 10,0 0,10', 'crossesItself'],
    ['a crossing made by the closing edge alone', '0,0 10,0 0,10 10,10', 'crossesItself'],
    ['a crossing exactly at a corner', '0,0 10,10 10,0 5,5 0,10', 'crossesItself'],
    ['an edge that doubles back on the one before', '0,0 20,0 10,0 10,10', 'crossesItself'],
    ['three corners in a line', '0,0 10,10 20,20', 'noArea'],
    ['four corners in a line', '0,0 10,0 20,0 30,0', 'noArea'],
    ['a corner just over 2 km away', '0,0 10,0 0,2020', 'tooLarge'],
  ])('refuses %s', (name, corners, fault) => {
    expect(faultOfOutline(outline(corners))).toBe(fault)
  })

  test('accepts a U whose arms end almost on one line', () => {
    const anyEndM = fc.integer({ min: 29970, max: 30030 }).map((millimetres) => millimetres / 1000)
    const isAccepted = (a, b, c, d) =>
      faultOfOutline(outline(`0,0 30,0 30,${a} 20,${b} 20,10 10,10 10,${c} 0,${d}`)) === null

    fc.assert(fc.property(anyEndM, anyEndM, anyEndM, anyEndM, isAccepted), {
      seed: 4,
      numRuns: 2000,
    })
  })

  test('accepts a square across longitude 180', () => {
    const corners = outline('-10,0 10,0 10,20 -10,20', { lat: -16.8, lon: 180 })
    expect(faultOfOutline(corners)).toBeNull()
  })

  test('accepts any star of 3 to 50 corners', () => {
    const radiiM = fc.array(fc.integer({ min: 5, max: 300 }), { minLength: 3, maxLength: 50 })
    const isAccepted = (radii) => faultOfOutline(star(radii)) === null
    fc.assert(fc.property(radiiM, isAccepted), { seed: 4 })
  })

  test('refuses a regular polygon once any two neighbouring corners are swapped', () => {
    const isRefused = (count, place) => {
      const corners = star(Array(count).fill(100))
      const index = place % (count - 1)
      corners.splice(index, 2, corners[index + 1], corners[index])
      return faultOfOutline(corners) === 'crossesItself'
    }
    fc.assert(fc.property(fc.integer({ min: 4, max: 50 }), fc.nat(), isRefused), { seed: 4 })
  })
})

describe('faultOfNewCorner', () => {
  const faultOfAdding = (vertices, corner) => faultOfNewCorner(vertices, outline(corner)[0], 2)

  test('accepts the first corner', () => {
    expect(faultOfAdding([], '0,0')).toBeNull()
  })

  test('accepts the 50th corner', () => {
    expect(faultOfAdding(star(Array(49).fill(100)), '0,0')).toBeNull()
  })

  test('refuses the 51st corner', () => {
    expect(faultOfAdding(star(Array(50).fill(100)), '0,0')).toBe('tooManyCorners')
  })

  test('refuses a corner on top of an earlier one', () => {
    expect(faultOfAdding(outline('0,0 10,0 10,10'), '1,0')).toBe('repeatedCorner')
  })

  test('refuses a corner in another part of town', () => {
    expect(faultOfAdding(outline('0,0'), '2500,0')).toBe('tooLarge')
  })
})

describe('measureEdges', () => {
  const lengthsOf = (corners) => measureEdges(outline(corners)).map(({ lengthM }) => lengthM)

  test('measures a 3-4-5 triangle, closing edge included', () => {
    expect(lengthsOf('0,0 30,0 30,40')).toEqual([30, 40, 50].map((m) => expect.closeTo(m)))
  })

  test('gives two corners one edge', () => {
    expect(lengthsOf('0,0 30,0')).toEqual([expect.closeTo(30)])
  })
})
