// A record is stored as the JSON text of `{format, data}`.

import * as v from 'valibot'

const FORMAT = 1

const Envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ format: v.pipe(v.number(), v.integer(), v.minValue(1)) })
)

/** The value of a record that holds nothing yet. */
export const emptyValueOf = (record) => (record.item ? [] : {})

/** The items or fields of `data` that have the right shape. */
function soundPartOf(record, data) {
  if (record.item) return data.filter((item) => v.is(record.item, item))
  const isSound = ([name, value]) =>
    !Object.hasOwn(record.fields, name) || v.is(record.fields[name], value)
  return Object.fromEntries(Object.entries(data).filter(isSound))
}

/**
 * Reads a stored text. Of a damaged one, whatever is still sound is returned.
 * @returns {{status: 'ok' | 'damaged' | 'newerFormat', value}}
 */
export function decodeRecord(record, text) {
  const empty = emptyValueOf(record)
  if (text === null) return { status: 'ok', value: empty }

  const envelope = v.safeParse(Envelope, text)
  if (!envelope.success) return { status: 'damaged', value: empty }
  const { format, data } = envelope.output
  if (format > FORMAT) return { status: 'newerFormat', value: empty }

  const isRightKind = data?.constructor === empty.constructor
  if (!isRightKind) return { status: 'damaged', value: empty }

  const value = soundPartOf(record, data)
  const isWhole = Object.keys(value).length === Object.keys(data).length
  return { status: isWhole ? 'ok' : 'damaged', value }
}

export const encodeRecord = (value) => JSON.stringify({ format: FORMAT, data: value })
