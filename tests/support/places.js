import { screen } from '@testing-library/react-native'
import { longPressMap } from './gestures'
import { press, typeInto } from './renderApp'
import { readStored } from './stored'

export const LYON = { lat: 45.76, lon: 4.84 }
export const PARIS = { lat: 48.8566, lon: 2.3522 }
export const TROMSO = { lat: 69.6492, lon: 18.9553 }

const PLACES_A_ROW = 32
const SPACING_DEG = 0.0005

/** "Place 1" onwards, saved a minute apart, on a grid that starts at LYON. */
export function makePlaces(count, fields = {}) {
  return Array.from({ length: count }, (_, index) => ({
    id: `place-${index + 1}`,
    name: `Place ${index + 1}`,
    lat: LYON.lat + (index % PLACES_A_ROW) * SPACING_DEG,
    lon: LYON.lon + Math.floor(index / PLACES_A_ROW) * SPACING_DEG,
    address: 'Near Lyon, France',
    timeZone: 'Europe/Paris',
    createdAt: new Date(Date.UTC(2027, 0, 1, 0, index)).toISOString(),
    ...fields,
  }))
}

export const storedPlaces = async ({ storage }) => (await readStored(storage, 'places')) ?? []

export const storedNames = async (services) =>
  (await storedPlaces(services)).map(({ name }) => name)

/** Long-presses the map, types a name and presses Save. */
export async function savePlace(name, position) {
  await longPressMap(position)
  await typeInto('Name', name)
  await press('Save')
}

/** The names in the Places list that `makePlaces` made, from the top. */
export function listedNames() {
  return screen.queryAllByText(/^Place \d+$/).map((text) => text.props.children)
}
