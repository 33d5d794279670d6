import UvChip from '../../components/time/UvChip'
import { useCenterSun } from '../../state/useCenterSun'
import { uvSampleOf } from '../../utils/sun/UvSample'

export default function UvReadout() {
  const { uvIndex, band } = uvSampleOf(useCenterSun())
  return <UvChip uvIndex={uvIndex} band={band} />
}
