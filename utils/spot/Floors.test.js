import { boxCaster, boxCorners, polygonCaster, treeCaster } from '../../tests/support/casters'
import { BALCONY, blockToTheSouth, houseOverTheSpot } from '../../tests/support/parisBalcony'
import { spotAmong } from '../../tests/support/spots'
import { compassPointOf } from '../geo/Angles'
import { levelOf, moveToFloor } from './Floors'

const center = BALCONY

const facingOn = (floor, casters) =>
  compassPointOf(moveToFloor(spotAmong(casters), floor).wall.facingDeg)

/** Stands against the whole of the house's south wall, or `gapM` from it. */
const neighbour = ({ heightM, gapM = 0 }) =>
  boxCaster({ center, northM: -7 - gapM, widthM: 30, depthM: 10, heightM })

test('outside a building a floor is straight above the spot', () => {
  const spot = moveToFloor(spotAmong([blockToTheSouth()]), 3)
  expect(spot).toMatchObject({ point: { ...BALCONY, aboveGroundM: 10 }, wall: null })
})

test('inside a building a floor is just outside the nearest wall', () => {
  const { scene, point } = moveToFloor(spotAmong([houseOverTheSpot()]), 2)
  expect(scene.frame.toLocal(point)).toEqual({ x: expect.closeTo(0), y: expect.closeTo(-2.3) })
})

test.each([
  ['n', { northM: -4 }],
  ['e', { eastM: -4 }],
  ['s', { northM: 4 }],
  ['w', { eastM: 4 }],
])('a wall may face %s', (facing, offset) => {
  expect(facingOn(1, [boxCaster({ center, ...offset })])).toBe(facing)
})

test('a wall is in its own building’s shade when the sun is behind it', () => {
  const spot = moveToFloor(spotAmong([houseOverTheSpot()]), 2)
  expect(spot.lightUnder({ azimuthDeg: 60, elevationDeg: 20 }).blocker.id).toBe('house')
})

test('a wall shared with a neighbour is passed over', () => {
  expect(facingOn(2, [houseOverTheSpot(), neighbour({ heightM: 20 })])).toBe('n')
})

test('a wall on a sliver between two outlines is passed over', () => {
  expect(facingOn(2, [houseOverTheSpot(), neighbour({ heightM: 20, gapM: 1 })])).toBe('n')
})

test('a wall counts where it rises above a low neighbour', () => {
  expect(facingOn(2, [houseOverTheSpot(), neighbour({ heightM: 4 })])).toBe('s')
})

test('the edge of a tree that hangs over the roof is no wall', () => {
  const tree = treeCaster({ center, widthM: 2, depthM: 3.8, heightM: 25 })
  const { wall } = moveToFloor(spotAmong([houseOverTheSpot(), tree]), 2)

  expect(wall.prism.caster.id).toBe('house')
})

test('a courtyard’s wall faces into the courtyard', () => {
  const corners = boxCorners({ widthM: 60, depthM: 60 })
  const holes = [boxCorners({ eastM: 8 })]
  expect(facingOn(1, [polygonCaster({ center, corners, holes })])).toBe('e')
})

test('a part enclosed by other parts uses their nearest outside wall', () => {
  const corners = boxCorners({ eastM: 10, widthM: 40, depthM: 40 })
  const outerPart = polygonCaster({ center, corners, holes: [boxCorners()] })
  expect(facingOn(1, [boxCaster({ center }), outerPart])).toBe('w')
})

test('a floor above the building’s top one becomes the top one', () => {
  expect(moveToFloor(spotAmong([houseOverTheSpot()]), 9).floor).toBe(5)
})

test('floor 0 of a building is the ground at the foot of its wall', () => {
  expect(levelOf(moveToFloor(spotAmong([houseOverTheSpot()]), 0))).toBe('ground')
})
