import UvChip from '../../components/time/UvChip'
import { useViewedDay, useViewedTime } from '../../state/useViewedTime'
import { sunSampleAt } from '../../utils/sun/SunSample'
import { uvSampleOf } from '../../utils/sun/UvSample'

export default function UvReadout() {
  const { instant } = useViewedTime()
  const { point } = useViewedDay()
  const { uvIndex, band } = uvSampleOf(sunSampleAt(instant, point))
  return <UvChip uvIndex={uvIndex} band={band} />
}
