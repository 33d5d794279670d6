import { createTurns } from './Turns'

test('a task waits for the slower one before it', async () => {
  const inTurn = createTurns()
  const ended = []
  inTurn(() => new Promise((resolve) => setTimeout(resolve)).then(() => ended.push('slow')))
  await inTurn(() => ended.push('quick'))
  expect(ended).toEqual(['slow', 'quick'])
})

test('a task that fails does not stop the next', async () => {
  const inTurn = createTurns()
  await expect(inTurn(() => Promise.reject(new Error('Full')))).rejects.toThrow('Full')
  expect(await inTurn(() => 'done')).toBe('done')
})
