import { viewWith } from '../../tests/support/cameras'
import { areasToPin } from './AreaPins'

const MITTE = { center: { lat: 52.52, lon: 13.4 } }
const POTSDAM = { center: { lat: 52.4, lon: 13.06 } }

test('of two areas whose names would overlap, only the first gets a pin', () => {
  expect(areasToPin([MITTE, POTSDAM], viewWith({ zoom: 3 }).camera)).toEqual([MITTE])
})

test('zooming in gives each area its pin', () => {
  expect(areasToPin([MITTE, POTSDAM], viewWith({ zoom: 10 }).camera)).toEqual([MITTE, POTSDAM])
})
