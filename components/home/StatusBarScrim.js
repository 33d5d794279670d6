import { LinearGradient } from 'expo-linear-gradient'
import { colors } from '../theme'

// It fades out behind the badge, so that it draws no edge across the map.
const FADE_PT = 44
const PLACEMENT = { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' }

/** Keeps the light status bar readable over any map: day, night or satellite. */
export default function StatusBarScrim({ heightPt }) {
  const totalPt = heightPt + FADE_PT
  return (
    <LinearGradient
      colors={[colors.backdrop, colors.dockClear]}
      locations={[heightPt / 2 / totalPt, 1]}
      style={[PLACEMENT, { height: totalPt }]}
    />
  )
}
