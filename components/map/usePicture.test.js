import { renderHook } from '@testing-library/react-native'
import { usePicture } from './usePicture'

const isDisposed = (picture) => picture.ref.isDeleted()

function renderPicture() {
  jest.useFakeTimers()
  const hook = renderHook(usePicture, { initialProps: () => {} })
  return { ...hook, first: hook.result.current.get() }
}

test('a replaced picture lasts until the UI thread has let go of it', async () => {
  const { first, rerender } = renderPicture()
  rerender(() => {})
  expect(isDisposed(first)).toBe(false)
  await jest.runAllTimersAsync()
  expect(isDisposed(first)).toBe(true)
})

test('the picture on show is not disposed of', async () => {
  const { result, rerender } = renderPicture()
  rerender(() => {})
  await jest.runAllTimersAsync()
  expect(isDisposed(result.current.get())).toBe(false)
})

test('the last picture is disposed of with its component', async () => {
  const { first, unmount } = renderPicture()
  unmount()
  await jest.runAllTimersAsync()
  expect(isDisposed(first)).toBe(true)
})
