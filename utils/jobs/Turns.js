const ignore = () => {}

/** Gives `task => a promise of its result`, starting each task once those before it have ended. */
export function createTurns() {
  let lastTurn = Promise.resolve()
  return (task) => {
    const result = lastTurn.then(task)
    lastTurn = result.then(ignore, ignore)
    return result
  }
}
