// What a thumb and a screen reader find on each screen, on a small phone.

import { TOWER } from './support/drawing'
import { longPressMap } from './support/gestures'
import { applyClasses, layOut } from './support/phoneLayout'
import { makePlaces } from './support/places'
import { press, pressInTurn } from './support/renderApp'
import { openReport, renderParis } from './support/report'

const SMALL_PHONE = { width: 320, height: 568 }
const THUMB_PT = 44

const WAYS_TO = {
  'the layers sheet': () => press('Layers'),
  'the upgrade sheet': () => press('Date'),
  'the report': () => openReport(),
  'the sheet that saves a place': () => longPressMap(),
  'the list of places': () => press('Places'),
  'the search screen': () => press('Search'),
  'the list of structures': () => pressInTurn('Settings', 'Structures'),
  'adding an area': () => pressInTurn('Settings', 'Areas', 'Add an area'),
}

const isControl = ({ view: { props } }) => Boolean(props.onClick) && !props['aria-hidden']

function faultsOf({ view: { props }, text, width, height }) {
  const name = props.accessibilityLabel ?? text
  return [
    !/\w/.test(name) && 'a control has no name',
    !props.role && `${name} has no role`,
    Math.min(width, height) < THUMB_PT && `${name} is ${width}×${height}`,
  ].filter(Boolean)
}

test.each(Object.keys(WAYS_TO))('every control on the way to %s is accessible', async (name) => {
  applyClasses()
  await renderParis({ stored: { structures: [TOWER], places: makePlaces(4) } })
  await WAYS_TO[name]()

  const controls = (await layOut(SMALL_PHONE)).filter(isControl)
  expect(controls).not.toEqual([])
  expect(controls.flatMap(faultsOf)).toEqual([])
})
