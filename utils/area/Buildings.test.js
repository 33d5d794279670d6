import { boxFeature, geoJsonOf } from '../../tests/support/areaFiles'
import { readAreaFile } from './AreaFile'

const square = (sideM, eastM = 0) => ({ widthM: sideM, depthM: sideM, eastM })
const building = (tags, box) => boxFeature({ building: 'yes', ...tags }, box)
const part = (tags, box) => boxFeature({ 'building:part': 'yes', ...tags }, box)

/** Buildings of these heights, in a row that leads away to the east. */
const rowOf = (heights, sideM = 10) =>
  heights.map((height, index) => building({ height }, square(sideM, 50 * (index + 1))))

async function heightsOf(...features) {
  const { casters } = await readAreaFile(geoJsonOf(features))
  return casters.map(({ heightM, heightFrom }) => `${heightM} ${heightFrom}`)
}

describe('a building without a height', () => {
  test('takes the median of its seven nearest neighbours', async () => {
    const [height] = await heightsOf(building(), ...rowOf([5, 30, 6, 31, 18, 7, 32, 90, 90, 90]))
    expect(height).toBe('18 neighbours')
  })

  test('passes over neighbours of more than twice its area', async () => {
    const [height] = await heightsOf(
      building(),
      ...rowOf([90, 90, 90, 90], 15),
      ...rowOf([5, 6, 7], 14)
    )
    expect(height).toBe('6 neighbours')
  })

  test('does not take after one lone tower', async () => {
    const [height] = await heightsOf(building(), ...rowOf([200]))
    expect(height).toBe('10 default')
  })

  test('has its type’s height where it has no neighbours', async () => {
    expect(await heightsOf(building({ building: 'garage' }))).toEqual(['3 default'])
  })
})

describe('building parts', () => {
  const westHalf = { widthM: 10, depthM: 20, eastM: -5 }
  const eastHalf = { ...westHalf, eastM: 5 }
  const outline = building({ height: 60 }, square(20))

  test('replace the outline that they cover', async () => {
    const parts = [part({ height: 60 }, westHalf), part({ height: 15 }, eastHalf)]
    expect(await heightsOf(outline, ...parts)).toEqual(['60 measured', '15 measured'])
  })

  test('leave an outline that they barely cover', async () => {
    const porch = part({ height: 3 }, square(4))
    expect(await heightsOf(outline, porch)).toEqual(['60 measured', '3 measured'])
  })

  test('keep a steeple’s height from the whole church', async () => {
    const steeple = part({ height: 60 }, square(4))
    expect(await heightsOf(outline, steeple)).toEqual(['10 default', '60 measured'])
  })

  test('take their building’s height when they have none', async () => {
    expect(await heightsOf(outline, part({}, square(20)))).toEqual(['60 measured'])
  })

  test('cast once inside two overlapping outlines', async () => {
    expect(await heightsOf(outline, outline, part({ height: 9 }, square(20)))).toHaveLength(1)
  })

  test('cast without an outline', async () => {
    expect(await heightsOf(part({ height: 9 }))).toEqual(['9 measured'])
  })

  test('leave a TV tower as slim as its shaft', async () => {
    const heights = await heightsOf(
      building({ height: 360 }, square(30)),
      part({ height: 200 }, square(10)),
      part({ min_height: 200, height: 230 }, square(30)),
      part({ min_height: 230, height: 360 }, square(2))
    )
    expect(heights).toEqual(['200 measured', '360 measured'])
  })

  test('keep a low roof that rests on one pillar', async () => {
    const parts = [part({ height: 4 }, square(1)), part({ min_height: 4, height: 5 }, square(20))]
    expect(await heightsOf(outline, ...parts)).toContain('5 measured')
  })
})
