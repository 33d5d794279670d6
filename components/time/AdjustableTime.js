import { MINUTE_MS } from '../../utils/time/Minutes'
import Adjustable from '../controls/Adjustable'

const STEP_MS = 15 * MINUTE_MS

/** An Adjustable for the viewed time, whose `onStep` gets milliseconds. */
export default function AdjustableTime(adjustableProps) {
  return <Adjustable step={STEP_MS} {...adjustableProps} />
}
