import { RECORDS } from '../../utils/storage/Records'
import { encodeRecord } from '../../utils/storage/RecordText'

/** Storage's texts by key, for records given by name. */
export function rowsOf(records) {
  const rows = Object.entries(records).map(([name, value]) => [
    RECORDS[name].key,
    encodeRecord(value),
  ])
  return Object.fromEntries(rows)
}

/** What storage holds for a record, or undefined if it was never written. */
export async function readStored(storage, name) {
  return JSON.parse(await storage.getItem(RECORDS[name].key))?.data
}
