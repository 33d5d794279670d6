import { screen } from '@testing-library/react-native'
import { BERLIN } from '../dev/location.fake'
import { readBadge } from './support/badge'
import { boxCaster, boxCorners } from './support/casters'
import {
  drawOutline,
  IN_SHADOW,
  overlayAt,
  renderSite,
  SITE,
  SITE_CORNERS,
  storedStructure,
  TOWER,
} from './support/drawing'
import { drag } from './support/gestures'
import { press, pressInTurn, settle, typeInto } from './support/renderApp'
import { readStored } from './support/stored'

async function openList(structures, options) {
  const services = await renderSite({ stored: { structures }, ...options })
  await press('Settings')
  await press('Structures')
  return services
}

test('an empty list leads to the Draw tool', async () => {
  await openList([])
  await press('Draw a structure')
  expect(screen.getByText('Tap the map at each corner')).toBeOnTheScreen()
})

test('pressing a structure flies the map onto it', async () => {
  const corners = boxCorners({ eastM: 5000 })
  await openList([storedStructure({ label: 'Barn', corners, heightM: 8 })])
  await press('Barn, 8 m tall')
  await settle(2000)
  expect(readBadge().light).toBe('In sun · roof')
})

test('a structure shown by way of the Draw tool comes with the timeline', async () => {
  await renderSite({ stored: { structures: [TOWER] } })
  await pressInTurn('Draw', 'Structures', 'Tower, 60 m tall')
  expect(screen.getByRole('adjustable', { name: 'Timeline' })).toBeOnTheScreen()
})

test('the switch takes a shadow away and brings it back', async () => {
  await openList([TOWER])
  await press('Apply Tower', 'switch')
  expect(overlayAt(IN_SHADOW)).toBe('nothing')
  await press('Apply Tower', 'switch')
  expect(overlayAt(IN_SHADOW)).toBe('shadow')
})

test('Undo puts a deleted structure back where it was', async () => {
  const newer = { ...TOWER, id: 'newer', label: 'Annex', createdAt: '2027-02-01T00:00:00.000Z' }
  const { storage } = await openList([newer, TOWER])
  await press('Delete Tower')
  expect(await readStored(storage, 'structures')).toEqual([newer])
  await press('Undo')
  expect(await readStored(storage, 'structures')).toEqual([newer, TOWER])
})

describe('editing', () => {
  test('changes the height and label of the same structure', async () => {
    const { storage } = await openList([TOWER])
    await press('Edit Tower')
    await typeInto('Height', '80')
    await typeInto('Label (optional)', 'Taller')
    await press('Save')
    expect(await readStored(storage, 'structures')).toEqual([
      { ...TOWER, heightM: 80, label: 'Taller', updatedAt: expect.stringMatching(/^2027-06-21/) },
    ])
  })

  test('moves only the dragged corner', async () => {
    const { storage } = await openList([TOWER])
    await press('Edit Tower')
    await drag('Corner 1 drag', { x: -40 })
    await press('Save')
    const [{ vertices }] = await readStored(storage, 'structures')
    expect(vertices[0].lon).toBeLessThan(TOWER.vertices[0].lon)
    expect(vertices.slice(1)).toEqual(TOWER.vertices.slice(1))
  })

  test('in feet leaves an untouched height exactly as it was', async () => {
    const { storage } = await openList([TOWER], { preferences: { units: 'imperial' } })
    await press('Edit Tower')
    await press('Save')
    expect(await readStored(storage, 'structures')).toMatchObject([{ heightM: 60 }])
  })

  test('asks before it replaces an unsaved drawing', async () => {
    await renderSite({ stored: { structures: [TOWER] } })
    await drawOutline([[50, 50]], '5')
    await press('Structures')
    await press('Edit Tower')
    expect(screen.getByText('Discard this drawing?')).toBeOnTheScreen()
    await press('Discard')
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('60')
  })

  test('ends when the structure is deleted meanwhile', async () => {
    await openList([TOWER])
    await press('Edit Tower')
    await press('Structures')
    await press('Delete Tower')
    await press('Back')
    expect(screen.queryByLabelText('Height')).toBeNull()
  })
})

describe('a height correction', () => {
  const lowBlock = boxCaster({ center: BERLIN, ...SITE, heightM: 10 })
  const correction = storedStructure({
    id: 'correction',
    corners: SITE_CORNERS,
    heightM: 60,
    correctsCasterId: lowBlock.id,
  })

  test('can be deleted, which gives the building its mapped height again', async () => {
    await openList([correction], { casters: [lowBlock] })
    expect(overlayAt(IN_SHADOW)).toBe('shadow')
    await press('Delete Height correction')
    expect(overlayAt(IN_SHADOW)).toBe('nothing')
  })

  test('can be given another height', async () => {
    await openList([correction], { casters: [lowBlock] })
    await press('Edit Height correction')
    await typeInto('Height', '25')
    await press('Save')
    expect(screen.getByText(/^Corrected to/)).toHaveTextContent('Corrected to 25 m')
  })
})
