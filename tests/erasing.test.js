import { screen } from '@testing-library/react-native'
import { BERLIN } from '../dev/location.fake'
import { readBadge } from './support/badge'
import { boxCaster, boxCorners, polygonCaster, treeCaster } from './support/casters'
import { drawOutline, IN_SHADOW, overlayAt, positionOf, renderSite, SITE } from './support/drawing'
import { pixelsOf } from './support/pixels'
import { press } from './support/renderApp'

// Keeps the centre covered by data once the building is gone.
const NEIGHBOUR = boxCaster({ center: BERLIN, eastM: 90 })
const BUILDING = boxCaster({ center: BERLIN, ...SITE, heightM: 60 })
const AROUND_BUILDING = boxCorners({ ...SITE, widthM: 70, depthM: 40 })
// Open to the south, so that its centroid lies in the yard.
const U_CORNERS = [
  [-30, -10],
  [-30, -70],
  [-20, -70],
  [-20, -20],
  [20, -20],
  [20, -70],
  [30, -70],
  [30, -10],
]
const U_SHAPE = polygonCaster({ center: BERLIN, corners: U_CORNERS, heightM: 60 })

test.each([
  ['a building', BUILDING, AROUND_BUILDING],
  ['a U-shaped building traced exactly', U_SHAPE, U_CORNERS],
])(
  'acceptance check 7: height 0 over %s removes its shadow until it is deleted',
  async (_, building, corners) => {
    const light = () => [overlayAt(IN_SHADOW), readBadge().light]
    await renderSite({ casters: [building, NEIGHBOUR] })
    expect(light()).toEqual(['shadow', 'In shade'])

    await drawOutline(corners, '0')
    await press('Save')
    expect(light()).toEqual(['nothing', 'In sun'])

    await press('Draw')
    await press('Structures')
    await press('Delete Eraser')
    await press('Back')
    expect(light()).toEqual(['shadow', 'In shade'])
  }
)

test('an eraser marks what will go before Save, and nothing else', async () => {
  await renderSite({ casters: [BUILDING, NEIGHBOUR] })
  await drawOutline(AROUND_BUILDING, '0')
  const pixelAt = pixelsOf(screen.getByTestId('erase-canvas'))
  const alphaAt = (spot) => pixelAt(positionOf(spot).x, positionOf(spot).y)[3]
  expect(alphaAt([0, -25])).toBeGreaterThan(0)
  expect(alphaAt([90, 0])).toBe(0)
})

test('an eraser takes trees too', async () => {
  await renderSite({ casters: [treeCaster({ center: BERLIN, northM: -25 })] })
  expect(overlayAt([0, -25])).toBe('tree')
  await drawOutline(AROUND_BUILDING, '0')
  expect(overlayAt([0, -25])).toBe('nothing')
})

test('an eraser says so when it would erase nothing', async () => {
  await renderSite({ casters: [NEIGHBOUR] })
  await drawOutline(AROUND_BUILDING, '0')
  expect(screen.getByText(/^Nothing to erase yet/)).toBeOnTheScreen()
})
