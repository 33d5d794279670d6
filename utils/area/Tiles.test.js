import { boxCaster } from '../../tests/support/casters'
import { referenceCasters } from '../../tests/support/referenceScene'
import { bboxContains } from '../geo/Bbox'
import { runToEnd } from '../jobs/Slices'
import { cutIntoTiles, decodeTile } from './Tiles'

const casters = referenceCasters.map((caster) => ({ ...caster, heightFrom: 'levels' }))

const castersIn = ({ rows }) => runToEnd(decodeTile(JSON.parse(JSON.stringify(rows))))
const byId = (list) => Object.fromEntries(list.map((caster) => [caster.id, caster]))

test('a city comes back from its tiles as it went in', () => {
  const tiles = runToEnd(cutIntoTiles(casters))
  expect(byId(tiles.flatMap(castersIn))).toEqual(byId(casters))
})

test('a tile’s box holds every corner of its casters', () => {
  const strays = runToEnd(cutIntoTiles([...casters, ...casters, ...casters])).flatMap((tile) =>
    castersIn(tile)
      .flatMap(({ footprint }) => footprint[0])
      .filter(([lon, lat]) => !bboxContains(tile.bbox, { lat, lon }))
  )
  expect(strays).toEqual([])
})

test('a thousand casters on one spot are still cut into small tiles', () => {
  const pile = Array(1000).fill(boxCaster({ center: { lat: 0, lon: 0 } }))
  expect(runToEnd(cutIntoTiles(pile)).map(({ rows }) => rows.length)).toEqual([250, 250, 250, 250])
})
