// The steps that the badge's and the report's tests share.

import { fireEvent, screen } from '@testing-library/react-native'
import { getBadge } from './badge'
import { BALCONY, blockToTheSouth } from './parisBalcony'
import { screenPositionOf } from './pinhole'
import { pixelsOf } from './pixels'
import { EVEN_IF_COVERED, press, renderApp, settle } from './renderApp'

/** Starts the app on the Paris balcony's spot, at noon on 21 December. */
export const renderParis = (options) =>
  renderApp({
    at: BALCONY,
    now: '2027-12-21T12:00:00+01:00',
    casters: [blockToTheSouth()],
    ...options,
  })

export async function openReport() {
  fireEvent.press(getBadge())
  await settle()
}

export async function climbToFloor(floor) {
  await press('Floor', 'radio')
  for (let reached = 1; reached < floor; reached++) await press('One floor up')
}

export const getTotal = () => screen.getByTestId('day-total')

/** The strip's sunny stretches as `[fromPt, toPt]` from the day's start, at a point a minute. */
export function readSunnyStrip() {
  return screen
    .queryAllByTestId('strip-sun', EVEN_IF_COVERED)
    .map(({ props: { style } }) => [style.left, style.left + style.width])
}

/** What the report draws at `{eastM, northM}` from the spot: 'highlight', 'dot' or 'nothing'. */
export function markAt(offset) {
  const canvas = screen.queryByTestId('spot-canvas', EVEN_IF_COVERED)
  if (!canvas) return 'nothing'
  const { x, y } = screenPositionOf(offset, BALCONY)
  const [red, green, , alpha] = pixelsOf(canvas)(x, y)
  if (alpha === 0) return 'nothing'
  return red > green ? 'highlight' : 'dot'
}
