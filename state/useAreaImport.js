import { useEffect, useRef, useState } from 'react'
import { checkFile, readAreaFile } from '../utils/area/AreaFile'
import { suggestAreaName } from '../utils/area/AreaName'
import { AreaFileRefusal } from '../utils/area/Refusal'
import { useAreaActions } from './useAreas'
import { useProgress } from './useJob'
import { useServices } from './useServices'

const IDLE = { status: 'idle' }
// The part of the progress bar that reading the file fills. Saving the area fills the rest.
const READING_SHARE = 0.75

const refuseAs = (reason) => (cause) => {
  throw new AreaFileRefusal(reason, { cause })
}

async function importFile(file, add, { onProgress, signal }) {
  checkFile(file)
  const text = await file.readText().catch(refuseAs('unreadable'))
  const content = await readAreaFile(text, {
    onProgress: (share) => onProgress(share * READING_SHARE),
    signal,
  })
  const area = await add(content, {
    name: suggestAreaName(file.name, content.addresses),
    onProgress: (share) => onProgress(READING_SHARE + share * (1 - READING_SHARE)),
    signal,
  }).catch(refuseAs('notSaved'))
  const { addresses, skipped, heightDoubt } = content
  return { area, addressCount: addresses.length, skipped, heightDoubt }
}

/**
 * Adds an area from a file that the user picks, then calls `onAdded(area)`. Unmounting cancels it.
 * `job.status` is 'idle', 'working' (with `fileName`), 'refused' (with `reason`, and `fileName` if
 * one was picked) or 'added' (with `area`, `addressCount`, `skipped` and `heightDoubt`).
 */
export function useAreaImport(onAdded) {
  const { filePicker } = useServices()
  const { add } = useAreaActions()
  const [job, setJob] = useState(IDLE)
  const [progress, setProgress] = useProgress()
  const running = useRef(null)

  useEffect(() => () => running.current?.abort(), [])

  async function start() {
    if (running.current) return
    running.current = new AbortController()
    const { signal } = running.current
    let file = null
    try {
      file = await filePicker.pick()
      if (!file) return
      setProgress(0)
      setJob({ status: 'working', fileName: file.name })
      const added = await importFile(file, add, { onProgress: setProgress, signal })
      setJob({ status: 'added', ...added })
      onAdded(added.area)
    } catch (error) {
      const reason = error instanceof AreaFileRefusal ? error.reason : 'unreadable'
      setJob(signal.aborted ? IDLE : { status: 'refused', reason, fileName: file?.name })
    } finally {
      running.current = null
      file?.release()
    }
  }

  return { job, progress, start, cancel: () => running.current?.abort() }
}
