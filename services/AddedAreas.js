// Areas that the user added. Each is a folder with a number for a name, the highest being the
// newest. A folder arrives and leaves in one move, so wherever the app is stopped,
// an area is either whole or absent.

import { parseRecord, RECORD_FILE } from '../utils/area/AreaFolder'

const ROOT = 'areas'
const SCRATCH = 'unfinished'
// A new name has a file of its own, so that a failed write can't harm the record.
const NAME_FILE = 'name.txt'

const pathOf = (...names) => [ROOT, ...names].join('/')

/** Changes must be made one at a time. */
export function createAddedAreas(files) {
  const clearScratch = () => files.removeFolder(pathOf(SCRATCH))

  async function numbersNewestFirst() {
    const numbers = (await files.listFolder(ROOT)).map(Number).filter(Number.isInteger)
    return numbers.sort((first, second) => second - first)
  }

  async function open(number) {
    const record = parseRecord(await files.readText(pathOf(number, RECORD_FILE)))
    const name = (await files.readText(pathOf(number, NAME_FILE))) || record.area.name
    const readJson = async (file) => JSON.parse(await files.readText(pathOf(number, file)))
    return { ...record, area: { ...record.area, name, isBundled: false }, number, readJson }
  }

  /** The `folders`, newest first, and the `unreadable` ones: damaged, or from a newer release. */
  async function openAll() {
    const numbers = await numbersNewestFirst()
    const opened = await Promise.all(numbers.map((number) => open(number).catch(() => null)))
    const unreadable = numbers.filter((_, index) => !opened[index]).map((number) => ({ number }))
    return { folders: opened.filter(Boolean), unreadable }
  }

  /** `beforeEachFile(share)` is awaited, and calls the whole thing off by throwing. */
  async function add(areaFiles, areaName, beforeEachFile) {
    const newFiles = [...areaFiles, { name: NAME_FILE, text: areaName }]
    const [newest = 0] = await numbersNewestFirst()
    const folder = pathOf(SCRATCH, newest + 1)
    await clearScratch()
    try {
      for (const [index, { name, text }] of newFiles.entries()) {
        await beforeEachFile(index / newFiles.length)
        await files.writeText(`${folder}/${name}`, text)
      }
      await files.moveFolder(folder, ROOT)
    } catch (error) {
      await clearScratch()
      throw error
    }
  }

  async function remove({ number }) {
    await clearScratch()
    await files.moveFolder(pathOf(number), pathOf(SCRATCH))
    await clearScratch()
  }

  async function rename({ number }, name) {
    // A write empties its file first, so a full disk is met on a file that doesn't matter.
    await files.writeText(pathOf(SCRATCH, NAME_FILE), name)
    await clearScratch()
    await files.writeText(pathOf(number, NAME_FILE), name)
  }

  return { openAll, add, rename, remove }
}
