import { uvSampleOf } from './UvSample'

// 12.5 × (sin elevation)^2.42, worked out separately.
test.each([
  [-20, 0, 'low'],
  [30, 2, 'low'], // 2.34
  [31, 3, 'moderate'], // 2.51
  [45, 5, 'moderate'], // 5.40
  [46, 6, 'high'], // 5.63
  [54, 7, 'high'], // 7.48
  [55, 8, 'veryHigh'], // 7.71
  [68, 10, 'veryHigh'], // 10.41
  [69, 11, 'extreme'], // 10.59
])('a sun at %s° gives UV %s, which is %s', (elevationDeg, uvIndex, band) => {
  expect(uvSampleOf({ instant: 0, elevationDeg })).toEqual({ instant: 0, uvIndex, band })
})
