import { act, renderHook } from '@testing-library/react-native'
import { ErrorBoundary } from 'react-error-boundary'
import { takeConsoleComplaints } from '../tests/support/cleanConsole'
import { GestureActivityProvider } from './useGestureActivity'
import { useJobResult } from './useJob'

const letJobsEnd = () => act(async () => {})

function jobGiving(result) {
  return function* job() {
    yield
    return result
  }
}

async function renderJob(createSteps, onError) {
  const wrapper = ({ children }) => (
    <ErrorBoundary fallback={null} onError={onError}>
      <GestureActivityProvider>{children}</GestureActivityProvider>
    </ErrorBoundary>
  )
  const hook = renderHook((props) => useJobResult(props.createSteps), {
    wrapper,
    initialProps: { createSteps },
  })
  await letJobsEnd()
  return hook
}

// This stops `performance.now()` too, so that every job fits in one slice.
beforeEach(() => jest.useFakeTimers())

test('a job’s result is withdrawn until the job that replaces it has finished', async () => {
  const { result, rerender } = await renderJob(jobGiving('first'))
  expect(result.current).toBe('first')

  rerender({ createSteps: jobGiving('second') })
  expect(result.current).toBeNull()

  await letJobsEnd()
  expect(result.current).toBe('second')
})

test('a job that fails reaches the error boundary', async () => {
  const failure = new Error('The job failed')
  function* failingJob() {
    yield
    throw failure
  }
  const onError = jest.fn()
  await renderJob(failingJob, onError)
  expect(onError).toHaveBeenCalledWith(failure, expect.anything())
  expect(takeConsoleComplaints()).toEqual([expect.stringContaining(failure.message)])
})
