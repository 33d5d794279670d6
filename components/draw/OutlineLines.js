import { Group, Points } from '@shopify/react-native-skia'
import { colors, mapColors } from '../theme'

const LINE_WIDTH_PT = 2.5
// A white line underneath keeps the outline readable on shadows and on satellite imagery.
const CASING_WIDTH_PT = 5.5

/** A closed outline through `{x, y}` corners, for a canvas that draws in metres. */
export default function OutlineLines({ corners, isWrong, metresPerPoint }) {
  const line = { points: [...corners, corners[0]], mode: 'polygon' }
  const color = isWrong ? colors.danger : mapColors.drawingEdge
  return (
    <Group style='stroke' strokeCap='round'>
      <Points {...line} color={colors.white} strokeWidth={CASING_WIDTH_PT * metresPerPoint} />
      <Points {...line} color={color} strokeWidth={LINE_WIDTH_PT * metresPerPoint} />
    </Group>
  )
}
