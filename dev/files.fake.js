/** The `files` service over a store of path → text with a Map's methods, which may be async. */
export function createFilesIn(store) {
  async function pathsUnder(folder) {
    return [...(await store.keys())].filter((path) => path.startsWith(`${folder}/`))
  }

  return {
    async listFolder(folder) {
      const paths = await pathsUnder(folder)
      return [...new Set(paths.map((path) => path.slice(folder.length + 1).split('/')[0]))]
    },
    async readText(path) {
      return (await store.get(path)) ?? null
    },
    async writeText(path, text) {
      await store.set(path, text)
    },
    async moveFolder(folder, newParent) {
      const moved = `${newParent}/${folder.split('/').pop()}`
      for (const path of await pathsUnder(folder)) {
        await store.set(path.replace(folder, moved), await store.get(path))
        await store.delete(path)
      }
    },
    async removeFolder(folder) {
      for (const path of await pathsUnder(folder)) await store.delete(path)
    },
  }
}

/**
 * Files in memory, starting from `contents` (path → text). `snapshot()` gives them as they are
 * now, and `fillDiskAfter(writeCount)` makes every later write fail.
 */
export function createFakeFiles(contents = {}) {
  const store = new Map(Object.entries(contents))
  const files = createFilesIn(store)
  let writesLeft = Infinity
  return {
    ...files,
    async writeText(path, text) {
      const isFull = writesLeft-- <= 0
      // As on a phone, the file is emptied before the write fails.
      await files.writeText(path, isFull ? '' : text)
      if (isFull) throw new Error('No space left on device')
    },
    snapshot: () => Object.fromEntries(store),
    fillDiskAfter(writeCount) {
      writesLeft = writeCount
    },
  }
}
