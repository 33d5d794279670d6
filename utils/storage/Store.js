// The stored records in memory, and the rules that keep them safe. A store exists only once the
// first read has ended, so nothing can be written before it.

import { createTurns } from '../jobs/Turns'
import { RECORDS } from './Records'
import { decodeRecord, emptyValueOf, encodeRecord } from './RecordText'

// Android writes a row of more than about 2 MB, and then can't read it back.
const MAX_ROW_BYTES = 1_800_000

const toRow = (record, text) => ({ ...decodeRecord(record, text), text })

function readRow(storage, record) {
  return storage.getItem(record.key).then(
    (text) => toRow(record, text),
    () => ({ status: 'unreadable', value: emptyValueOf(record) })
  )
}

async function readRows(storage) {
  const records = Object.values(RECORDS)
  try {
    const texts = new Map(await storage.multiGet(records.map((record) => record.key)))
    return records.map((record) => toRow(record, texts.get(record.key)))
  } catch {
    // One unreadable row fails the whole batch.
    return Promise.all(records.map((record) => readRow(storage, record)))
  }
}

/**
 * Reads every record in one batch.
 * @param storage an object with AsyncStorage's methods
 * @param {number} openedAt names the copies that are kept of damaged records
 */
export async function openStore(storage, openedAt) {
  const names = Object.keys(RECORDS)
  const firstRows = await readRows(storage)
  const rows = Object.fromEntries(names.map((name, index) => [name, firstRows[index]]))
  const listeners = new Set()
  // One write at a time, so that quick edits build on each other.
  const inTurn = createTurns()

  function publish(name, rowChanges) {
    Object.assign(rows[name], rowChanges)
    listeners.forEach((listener) => listener())
  }

  async function write(name, value) {
    const row = rows[name]
    const { key } = RECORDS[name]
    if (row.status === 'unreadable' || row.status === 'newerFormat') return row.status

    const text = encodeRecord(value)
    if (text === row.text) return 'ok'
    if (new TextEncoder().encode(text).length > MAX_ROW_BYTES) return 'tooLarge'
    try {
      if (row.status === 'damaged') await storage.setItem(`${key}::DAMAGED::${openedAt}`, row.text)
      await storage.setItem(key, text)
    } catch {
      return 'writeFailed'
    }
    Object.assign(row, { status: 'ok', text })
    return 'ok'
  }

  /** A list changes only once it is written, so that nothing shows as saved that isn't. */
  async function updateList(name, change) {
    if (rows[name].status === 'unreadable') publish(name, await readRow(storage, RECORDS[name]))
    const value = change(rows[name].value)
    const status = await write(name, value)
    if (status === 'ok') publish(name, { value })
    return status
  }

  function update(name, change) {
    if (RECORDS[name].item) return inTurn(() => updateList(name, change))
    // A setting or a purchase holds at once, and until the app ends even if the disk is full.
    publish(name, { value: change(rows[name].value) })
    return inTurn(() => write(name, rows[name].value))
  }

  return {
    /** The records that didn't open whole: `{name, status}`. */
    faults: names
      .map((name) => ({ name, status: rows[name].status }))
      .filter(({ status }) => status !== 'ok'),
    get: (name) => rows[name].value,
    /** Resolves with 'ok', 'writeFailed', 'tooLarge', 'unreadable' or 'newerFormat'. */
    update,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
