import { planAllows, PRO_FEATURES } from './Plan'

const FREE = { isPro: false, hoursPreviewUsed: false }

test.each(PRO_FEATURES)('Pro allows %s whatever was used before', (feature) => {
  expect(planAllows({ isPro: true, hoursPreviewUsed: true }, feature, { placeCount: 99 })).toBe(
    true
  )
})

test.each(['otherDays', 'sunArc', 'annualSunlight', 'structures', 'spotHeight', 'spotYear'])(
  'the free plan does not allow %s',
  (feature) => {
    expect(planAllows(FREE, feature)).toBe(false)
  }
)

test('the free plan allows hours of sun until its preview is used', () => {
  expect(planAllows(FREE, 'hoursOfSun')).toBe(true)
  expect(planAllows({ ...FREE, hoursPreviewUsed: true }, 'hoursOfSun')).toBe(false)
})

test('the free plan allows a third place but not a fourth', () => {
  expect(planAllows(FREE, 'morePlaces', { placeCount: 2 })).toBe(true)
  expect(planAllows(FREE, 'morePlaces', { placeCount: 3 })).toBe(false)
})

test('a misspelt feature is an error, also for Pro', () => {
  expect(() => planAllows({ isPro: true }, 'structure')).toThrow()
})
