import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/controls/Button'
import Titled from '../../components/controls/Titled'
import Remark from '../../components/spot/Remark'
import { useSpot } from '../../state/useSpot'
import { useTimeActions, useViewedDay, useViewedTime } from '../../state/useViewedTime'
import { sunnySpellsOf } from '../../utils/spot/SpotDay'
import { bandSpansBetween } from '../../utils/sun/BandSpans'
import { useSpotWords } from './useSpotWords'

/** Each moves the viewed time to its start. The one that holds the viewed time is filled. */
function SpellButtons({ spells, icon }) {
  const { t } = useTranslation('spot')
  const words = useSpotWords()
  const { instant } = useViewedTime()
  const { setInstant } = useTimeActions()

  return (
    <View className='flex-row flex-wrap gap-2'>
      {spells.map((spell) => (
        <Button
          key={spell.start}
          kind={spell.start <= instant && instant < spell.end ? 'primary' : 'secondary'}
          icon={icon}
          label={words.spell(spell)}
          accessibilityHint={t('day.setsTime')}
          onPress={() => setInstant(spell.start)}
        />
      ))}
    </View>
  )
}

/** The viewed day's sunny spells and golden hours. */
export default function DaySpells() {
  const { t } = useTranslation('spot')
  const { dayStart, dayEnd, point } = useViewedDay()
  const { day } = useSpot()

  const sunnySpells = sunnySpellsOf(day)
  const goldenHours = useMemo(
    () => bandSpansBetween(dayStart, dayEnd, point).filter(({ band }) => band === 'golden'),
    [dayStart, dayEnd, point]
  )

  return (
    <>
      <Titled title={t('day.spells')}>
        {sunnySpells.length > 0 ? (
          <SpellButtons spells={sunnySpells} icon='sunny' />
        ) : (
          <Remark icon='contrast' tone='shade'>
            {t(day.daylightMinutes > 0 ? 'day.allShade' : 'day.allNight')}
          </Remark>
        )}
      </Titled>
      {goldenHours.length > 0 && (
        <Titled title={t('day.golden')}>
          <SpellButtons spells={goldenHours} icon='camera-outline' />
        </Titled>
      )}
    </>
  )
}
