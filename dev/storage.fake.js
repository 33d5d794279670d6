/** The part of AsyncStorage that the app uses, in memory. `rows` holds the starting texts by key. */
export function createMemoryStorage(rows = {}) {
  const texts = new Map(Object.entries(rows))
  const textOf = (key) => texts.get(key) ?? null

  return {
    getAllKeys: async () => [...texts.keys()],
    getItem: async (key) => textOf(key),
    multiGet: async (keys) => keys.map((key) => [key, textOf(key)]),
    async setItem(key, text) {
      texts.set(key, text)
    },
    async multiSet(pairs) {
      pairs.forEach(([key, text]) => texts.set(key, text))
    },
    async multiRemove(keys) {
      keys.forEach((key) => texts.delete(key))
    },
  }
}

/** A storage that can be made to fail. Its behaviour is 'work', 'failReads' or 'failWrites'. */
export function createFakeStorage(storage = createMemoryStorage()) {
  let behaviour = 'work'

  function refusedIn(failingBehaviour, method) {
    return async function (...args) {
      if (behaviour === failingBehaviour) throw new Error(`Storage refused ${method}`)
      return storage[method](...args)
    }
  }

  return {
    getAllKeys: refusedIn('failReads', 'getAllKeys'),
    getItem: refusedIn('failReads', 'getItem'),
    multiGet: refusedIn('failReads', 'multiGet'),
    setItem: refusedIn('failWrites', 'setItem'),
    multiSet: refusedIn('failWrites', 'multiSet'),
    multiRemove: refusedIn('failWrites', 'multiRemove'),
    setBehaviour(next) {
      behaviour = next
    },
  }
}
