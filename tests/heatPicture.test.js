import { BERLIN } from '../dev/location.fake'
import { boxCaster } from './support/casters'
import { MAP_CENTER, panMap } from './support/gestures'
import {
  chooseLayers,
  MIDWINTER,
  PRO,
  queryHeatMap,
  renderTown,
  runPreview,
  TREE,
  UNCOVERED,
} from './support/heat'
import { screenPositionOf } from './support/pinhole'
import { pixelsOf } from './support/pixels'

const JUST_INSIDE_WALL = { northM: -32 }
const JUST_OUTSIDE_WALL = { northM: -28 }
const COLORS = { noSun: [46, 16, 101], mostSun: [253, 231, 37], plain: [232, 234, 237] }

/** `(position) => 'noSun' | 'mostSun' | 'plain' | undefined`, for what the heat map shows now. */
function readHeat() {
  const pixelAt = pixelsOf(queryHeatMap())
  return ({ x, y }) =>
    Object.keys(COLORS).find((name) =>
      COLORS[name].every((channel, at) => Math.abs(channel - pixelAt(x, y)[at]) <= 4)
    )
}

test.each([
  ['2D', 0],
  ['3D', 45],
  ['Satellite', 0],
])('in %s, a sunny roof ends at its wall and the shaded street begins', async (mode, tiltDeg) => {
  await renderTown({ ...PRO, ...MIDWINTER })
  await chooseLayers(mode, 'Hours of sun')
  const heatAt = readHeat()
  expect(heatAt(screenPositionOf(JUST_INSIDE_WALL, { ...BERLIN, tiltDeg }))).toBe('mostSun')
  expect(heatAt(screenPositionOf(JUST_OUTSIDE_WALL, { ...BERLIN, tiltDeg }))).toBe('noSun')
})

test('a tree smaller than a cell still shows its shade', async () => {
  await renderTown(PRO)
  await chooseLayers('Hours of sun')
  expect(readHeat()(screenPositionOf(TREE, BERLIN))).toBe('noSun')
})

test('a low roof takes no sun from the tall one that it touches', async () => {
  const tower = boxCaster({ center: BERLIN, northM: -20, widthM: 200, depthM: 40, heightM: 40 })
  const annex = boxCaster({ center: BERLIN, northM: 10, widthM: 30, depthM: 20, heightM: 5 })
  await renderTown({ ...PRO, ...MIDWINTER, casters: [tower, annex] })
  await chooseLayers('Hours of sun')
  expect(readHeat()(screenPositionOf({ northM: 2 }, BERLIN))).toBe('noSun')
})

test("a roof too small to hold a cell does not take the ground's colour", async () => {
  const kiosk = boxCaster({ center: BERLIN, widthM: 4, depthM: 4 })
  await renderTown({ ...PRO, casters: [kiosk] })
  await chooseLayers('Hours of sun')
  expect(readHeat()(MAP_CENTER)).toBe('plain')
})

test('the picture moves with the ground', async () => {
  await renderTown()
  await runPreview()
  await panMap({ x: -50, y: 40 })
  const { x, y } = screenPositionOf(TREE, BERLIN)
  expect(readHeat()({ x: x - 50, y: y + 40 })).toBe('noSun')
})

test('uncovered ground has grey stripes with the map between them', async () => {
  await renderTown(PRO)
  await chooseLayers('Hours of sun')
  const pixelAt = pixelsOf(queryHeatMap())
  const { x, y } = screenPositionOf(UNCOVERED, BERLIN)
  const row = Array.from({ length: 30 }, (_, offset) => pixelAt(x + offset, y))
  const stripes = row.filter(([, , , alpha]) => alpha > 0)
  expect(stripes.length).toBeGreaterThan(0)
  expect(stripes.length).toBeLessThan(row.length / 2)
})
