import { screen } from '@testing-library/react-native'
import { drag } from './gestures'
import { doAction, EVEN_IF_COVERED } from './renderApp'

/** What the dock's clock says to a screen reader: "12:00, Mon 21 Jun, UTC+2". */
export function readClock() {
  return screen.getByLabelText(/\d:\d\d.*, UTC/, EVEN_IF_COVERED).props['aria-label']
}

/** Drags the timeline left, to later times, or right for a negative distance. */
export const dragTimelineLeft = (distancePt, options) =>
  drag('timeline', { x: -distancePt }, options)

/** A screen reader's swipe on a time control: `actionName` is 'increment' or 'decrement'. */
export const adjust = (name, actionName) =>
  doAction(screen.getByRole('adjustable', { name }), actionName)
