import { applyMatrix, BERLIN, gapPt, VIEWPORT, viewWith } from '../../tests/support/cameras'
import { boxCaster, boxCorners, polygonCaster, treeCaster } from '../../tests/support/casters'
import { screenPositionOf } from '../../tests/support/pinhole'
import { groundMatrixOf } from '../camera/Ground'
import { ringContains } from '../geo/Rings'
import { buildScene } from '../shadow/Scene'
import { createBlockMesher } from './BlockMesh'

const FACES_BY_ROW_PAIR = ['wall', 'roof', 'tree side', 'tree top']

const box = (size) => boxCaster({ center: BERLIN, widthM: 20, depthM: 20, heightM: 20, ...size })
const tree = (size) => treeCaster({ center: BERLIN, widthM: 6, depthM: 6, ...size })

/** The casters from a camera tilted 45°, to the south of them unless `fields` turns it. */
function look(casters, fields) {
  const scene = buildScene(casters, BERLIN)
  const view = viewWith({ tiltDeg: 45, ...fields })
  const mesh = createBlockMesher(scene)(view)
  const matrix = groundMatrixOf(view.camera, VIEWPORT, scene.frame)
  const onScreen = mesh?.positions.map((position) => applyMatrix(matrix, position))
  const positionOf = (spot) => screenPositionOf(spot, view.camera, VIEWPORT)

  /** The face that is painted last where a spot in space shows. */
  function faceOver(spot) {
    const { x, y } = positionOf(spot)
    for (let at = mesh.indices.length - 3; at >= 0; at -= 3) {
      const triangle = mesh.indices.slice(at, at + 3)
      const ring = triangle.flatMap((index) => [onScreen[index].x, onScreen[index].y])
      const rowPair = Math.floor(mesh.swatches[triangle[0]].y / 2)
      if (ringContains(ring, x, y)) return FACES_BY_ROW_PAIR[rowPair]
    }
    return 'ground'
  }

  return { mesh, onScreen, positionOf, faceOver }
}

test('a roof’s corner is drawn where a pinhole camera sees it', () => {
  const { onScreen, positionOf } = look([box({ eastM: 60, heightM: 80 })], { headingDeg: 70 })
  const expected = positionOf({ eastM: 70, northM: 10, upM: 80 })
  expect(Math.min(...onScreen.map((position) => gapPt(position, expected)))).toBeLessThan(0.5)
})

test('a near block hides a far one', () => {
  const { faceOver } = look([box({ heightM: 40 }), tree({ northM: 20, heightM: 10 })])
  expect(faceOver({ northM: 20, upM: 5 })).toBe('wall')
})

describe('a tall tree in a courtyard', () => {
  const corners = boxCorners({ widthM: 50, depthM: 50 })
  const holes = [boxCorners({ widthM: 20, depthM: 20 })]
  const block = polygonCaster({ center: BERLIN, corners, holes, heightM: 15 })
  const { faceOver } = look([block, tree({ heightM: 30 })])

  test('stands behind the near wing', () => {
    expect(faceOver({ northM: -3, upM: 2 })).toBe('roof')
  })

  test('stands in front of the far wing', () => {
    expect(faceOver({ upM: 30 })).toBe('tree top')
  })
})

test('a tower’s wall starts on its podium’s roof', () => {
  const { faceOver } = look([box({ heightM: 90 }), box({ widthM: 80, depthM: 80, heightM: 15 })])
  const faces = [10, 20].map((upM) => faceOver({ northM: -10, upM }))
  expect(faces).toEqual(['roof', 'wall'])
})

test('a tower whose foot is below the screen still rises into view', () => {
  const { faceOver } = look([box({ northM: -290, heightM: 200 })])
  expect(faceOver({ northM: -290, upM: 200 })).toBe('roof')
})

test('a tower taller than the camera runs off the top of the screen', () => {
  const { faceOver } = look([box({ northM: 30, heightM: 370 })], { zoom: 20 })
  expect(faceOver({ northM: 20, upM: 20 })).toBe('wall')
})

test('nothing behind the camera is drawn', () => {
  expect(look([box({ northM: -700, heightM: 300 })]).mesh).toBeNull()
})

test('nothing stands on a flat map', () => {
  expect(look([box()], { tiltDeg: 0 }).mesh).toBeNull()
})

test('a crowded view stays within Skia’s 16-bit indices', () => {
  const huts = Array.from({ length: 8000 }, (_, at) =>
    box({ eastM: (at % 80) * 3 - 120, northM: Math.floor(at / 80) * 3, widthM: 2, depthM: 2 })
  )
  expect(look(huts).mesh.positions.length).toBeLessThan(2 ** 16)
})
