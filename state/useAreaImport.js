import { useEffect, useRef, useState } from 'react'
import { checkFile, readAreaFile } from '../utils/area/AreaFile'
import { suggestAreaName } from '../utils/area/AreaName'
import { AreaFileRefusal } from '../utils/area/Refusal'
import { useAreaActions } from './useAreas'
import { useServices } from './useServices'

const IDLE = { status: 'idle' }
// Of the progress bar. The rest is for keeping what was read.
const READING_SHARE = 0.75
// Finer steps would spend the import's time on rendering.
const PROGRESS_STEPS = 50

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
 * Adds an area from a file that the user picks. Leaving the screen cancels it.
 * `job.status` is 'idle', 'working' (with `fileName`), 'refused' (with `reason`, and `fileName` if
 * one was picked) or 'added' (with `area`, `addressCount`, `skipped` and `heightDoubt`).
 */
export function useAreaImport() {
  const { filePicker } = useServices()
  const { add } = useAreaActions()
  const [job, setJob] = useState(IDLE)
  const [progress, setProgress] = useState(0)
  const running = useRef(null)

  useEffect(() => () => running.current?.abort(), [])

  const onProgress = (share) => setProgress(Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS)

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
      setJob({ status: 'added', ...(await importFile(file, add, { onProgress, signal })) })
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
