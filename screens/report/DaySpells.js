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

/** When the spot is in the sun on the viewed day. */
export function SunnySpells() {
  const { t } = useTranslation('spot')
  const { day } = useSpot()
  const spells = sunnySpellsOf(day)

  return (
    <Titled title={t('day.spells')}>
      {spells.length > 0 ? (
        <SpellButtons spells={spells} icon='sunny' />
      ) : (
        <Remark icon='contrast' tone='shade'>
          {t(day.daylightMinutes > 0 ? 'day.allShade' : 'day.allNight')}
        </Remark>
      )}
    </Titled>
  )
}

/** The viewed day's golden hours, which need no building data. */
export function GoldenHours() {
  const { t } = useTranslation('spot')
  const { dayStart, dayEnd, point } = useViewedDay()
  const spells = useMemo(
    () => bandSpansBetween(dayStart, dayEnd, point).filter(({ band }) => band === 'golden'),
    [dayStart, dayEnd, point]
  )
  if (spells.length === 0) return null

  return (
    <Titled title={t('day.golden')}>
      <SpellButtons spells={spells} icon='camera-outline' />
    </Titled>
  )
}
