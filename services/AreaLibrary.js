import bundledFiles from '../assets/data/areas'
import { layOutArea, RECORD_FILE } from '../utils/area/AreaFolder'
import { letTouchesIn, runInSlices } from '../utils/jobs/Slices'
import { stage } from '../utils/jobs/Steps'
import { createTurns } from '../utils/jobs/Turns'
import { createAddedAreas } from './AddedAreas'

// Of the time that adding an area takes. The rest is writing its files.
const LAYOUT_SHARE = 0.8

function openBundled(loaders) {
  const record = loaders[RECORD_FILE]()
  const readJson = async (file) => loaders[file]()
  return { ...record, area: { ...record.area, isBundled: true }, readJson }
}

// The same content can be there twice: added again, or added though it is bundled.
const isNewestWithItsId = ({ area }, index, folders) =>
  folders.findIndex((folder) => folder.area.id === area.id) === index

/** The areas that have building or tree data: those added, newest first, then those bundled. */
export function createAreaLibrary({ files }) {
  const added = createAddedAreas(files)
  const inTurn = createTurns()
  let opened = null

  function openAdded() {
    opened ??= added.openAll().catch(() => {
      // The bundled areas go on working, and the next call tries again.
      opened = null
      return { folders: [], unreadable: [] }
    })
    return opened
  }

  async function openFolders() {
    const { folders } = await openAdded()
    return [...folders, ...bundledFiles.map(openBundled)].filter(isNewestWithItsId)
  }

  /** Runs `change` on the added folders as they are now, once earlier changes have ended. */
  function changeFolders(change) {
    return inTurn(() => added.openAll().then(change)).finally(() => {
      opened = null
    })
  }

  function changeArea(areaId, change) {
    return changeFolders(({ folders }) => change(folders.filter(({ area }) => area.id === areaId)))
  }

  async function removeAll(folders) {
    for (const folder of folders) await added.remove(folder)
  }

  async function list() {
    return (await openFolders()).map(({ area }) => area)
  }

  async function loadNames(areaId) {
    const folder = (await openFolders()).find(({ area }) => area.id === areaId)
    const names = { addresses: [], spots: [] }
    for (const file of folder?.nameFiles ?? []) {
      const { addresses, spots } = await folder.readJson(file)
      names.addresses.push(...addresses)
      names.spots.push(...spots)
    }
    return names
  }

  function rename(areaId, name) {
    return changeArea(areaId, ([newest]) => added.rename(newest, name))
  }

  /**
   * Keeps what `readAreaFile` found, and resolves with its area. Content that was added before
   * becomes the newest again, under the name that it had.
   */
  async function add(content, { name, onProgress, signal }) {
    const layout = stage(0, LAYOUT_SHARE, layOutArea(content, { name }))
    const { record, files: newFiles } = await runInSlices(layout, { onProgress, signal })

    async function beforeEachFile(share) {
      onProgress?.(LAYOUT_SHARE + share * (1 - LAYOUT_SHARE))
      await letTouchesIn()
      if (signal?.aborted) throw new Error('Adding the area was cancelled')
    }

    return changeArea(record.area.id, async (earlierCopies) => {
      const keptName = earlierCopies[0]?.area.name ?? name
      await added.add(newFiles, keptName, beforeEachFile)
      await removeAll(earlierCopies)
      return { ...record.area, name: keptName, isBundled: false }
    })
  }

  return {
    list,
    loadNames,
    add,
    rename,
    remove: (areaId) => changeArea(areaId, removeAll),
    /** Whether an added area could not be opened, and so is missing from the list. */
    hasUnreadable: async () => (await openAdded()).unreadable.length > 0,
    removeUnreadable: () => changeFolders(({ unreadable }) => removeAll(unreadable)),
    /** Each area with its tiles, for the CasterSource: `{area, tiles: [{file, bbox}], readJson(file)}`. */
    openFolders,
  }
}
