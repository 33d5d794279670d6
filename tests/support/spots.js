import { buildScene } from '../../utils/shadow/Scene'
import { createSpot } from '../../utils/spot/Spot'
import { sunPathOf } from '../../utils/spot/SpotDay'
import { localDayOf } from '../../utils/time/LocalDay'
import { BALCONY } from './parisBalcony'

export function spotAmong(casters, point = BALCONY) {
  return createSpot(buildScene(casters, point), point)
}

/** The sun's path over a spot on a date such as '2027-12-21'. */
export function sunPathOn(date, spot, timeZone = 'Europe/Paris') {
  return sunPathOf(localDayOf(Date.parse(`${date}T10:00Z`), timeZone), spot.point)
}
