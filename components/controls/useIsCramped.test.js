import { renderHook } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { useIsCramped } from './useIsCramped'

test.each([
  { width: 320, fontScale: 1, isCramped: false },
  { width: 320, fontScale: 1.3, isCramped: true },
  { width: 390, fontScale: 1.3, isCramped: false },
  { width: 390, fontScale: 2, isCramped: true },
])('$width points at text scale $fontScale are cramped: $isCramped', ({ isCramped, ...size }) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...size } })
  expect(renderHook(useIsCramped).result.current).toBe(isCramped)
})
