// The gazetteer's index of names: a few long strings, one for each first letter. A search is one
// native `indexOf` through one of them, and nothing has to be parsed or built before it.
//
// Each name is a line: the folded name, a tab, a digit for its kind and its town's number in
// base 36. The likeliest lines come first, so a short text can stop after the first few hundred.

import { MATCH_POINTS } from './Ranking'

const KINDS = ['ownName', 'otherName', 'laterWord']
const TOWN_RADIX = 36
const OTHER_SCRIPT_SHELVES = 16
const MAX_LINES = 200

function shelfOf(name) {
  return /^[a-z]/.test(name) ? name[0] : String(name.charCodeAt(0) % OTHER_SCRIPT_SHELVES)
}

/** Builds the index from `{name, kind, townId}` entries, the likeliest first. */
export function buildNameIndex(entries) {
  const index = {}
  for (const { name, kind, townId } of entries) {
    index[shelfOf(name)] ??= '\n'
    index[shelfOf(name)] += `${name}\t${KINDS.indexOf(kind)}${townId.toString(TOWN_RADIX)}\n`
  }
  return index
}

function linesStarting(shelf, start) {
  const lines = []
  let position = shelf.indexOf(`\n${start}`)
  while (position >= 0 && lines.length < MAX_LINES) {
    const tab = shelf.indexOf('\t', position)
    const end = shelf.indexOf('\n', tab)
    lines.push({
      kind: KINDS[shelf[tab + 1]],
      townId: parseInt(shelf.slice(tab + 2, end), TOWN_RADIX),
    })
    position = shelf.indexOf(`\n${start}`, end)
  }
  return lines
}

export function startsAnyName(index, text) {
  return Boolean(index[shelfOf(text)]?.includes(`\n${text}`))
}

/** The towns with a name that starts with folded text: a Map from town number to match points. */
export function matchNames(index, text) {
  const shelf = index[shelfOf(text)] ?? ''
  const pointsByTown = new Map()
  function note(townId, points) {
    pointsByTown.set(townId, Math.max(points, pointsByTown.get(townId) ?? 0))
  }
  for (const { kind, townId } of linesStarting(shelf, text)) note(townId, MATCH_POINTS[kind].start)
  // Looked for apart, so that a village is found by its whole name however many cities start so.
  for (const { kind, townId } of linesStarting(shelf, `${text}\t`)) {
    note(townId, MATCH_POINTS[kind].whole)
  }
  return pointsByTown
}
