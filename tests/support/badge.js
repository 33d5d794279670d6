import { screen } from '@testing-library/react-native'

const BADGE_NAME = /^([^,]+)(?:, (.+))?, Bearing (\d+)° \w+, Elevation (−?\d+)°$/

/** The badge, which is also the button that opens the report. */
export const getBadge = () => screen.getByRole('button', { name: BADGE_NAME })

/** What the badge says in English, such as `{light: 'In shade', next: 'sun at 14:10', ...}`. */
export function readBadge() {
  const [, light, next, bearing, elevation] = BADGE_NAME.exec(getBadge().props.accessibilityLabel)
  const elevationDeg = Number(elevation.replace('−', '-'))
  return { light, next, bearingDeg: Number(bearing), elevationDeg }
}
