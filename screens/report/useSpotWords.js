import { useTranslation } from 'react-i18next'
import { useFormat } from '../../state/useFormat'
import { useViewedDay } from '../../state/useViewedTime'
import { floorHeightM } from '../../utils/spot/Floors'
import { lastMinuteOf, sunHoursOf } from '../../utils/spot/SpotDay'

/** The wording that the report's parts share. */
export function useSpotWords() {
  const { t } = useTranslation('spot')
  const format = useFormat()
  const { timeZone } = useViewedDay()

  return {
    /** "Floor 3 · 10 m": never without its height, as floor numbers differ by country. */
    floor: (floor) => t('level.numbered', { floor, height: format.length(floorHeightM(floor)) }),
    /** "10:39–14:58" */
    spell: (spell) =>
      `${format.time(spell.start, timeZone)}–${format.time(lastMinuteOf(spell), timeZone)}`,
    /** "4.3 h" */
    sunHours: (day) => format.hours(sunHoursOf(day)),
  }
}
