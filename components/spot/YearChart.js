import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { hourAxisFor } from '../../utils/spot/ClockChart'
import Typography from '../controls/Typography'
import { spotColors } from '../theme'
import HourAxis from './HourAxis'
import SpellBar from './SpellBar'

function Legend() {
  const { t } = useTranslation('spot')
  return (
    <View aria-hidden className='flex-row justify-center gap-4 pt-2'>
      {Object.entries(spotColors).map(([name, backgroundColor]) => (
        <View key={name} className='flex-row items-center gap-1.5'>
          <View
            className='h-2.5 w-2.5 rounded-sm border-thin border-outline'
            style={{ backgroundColor }}
          />
          <Typography variant='caption' tone='muted' isCompact>
            {t(`year.legend.${name}`)}
          </Typography>
        </View>
      ))}
    </View>
  )
}

/**
 * Months down and hours across, with each month's hours of sun a day.
 * @param {{name: string, label: string, spells: object[], hours: string}[]} props.months `label`
 *   is what a screen reader says for the row
 */
export default function YearChart({ months, formatHour }) {
  const axis = hourAxisFor(months.flatMap(({ spells }) => spells))
  return (
    <View className='gap-0.5'>
      <HourAxis axis={axis} formatHour={formatHour} className='ml-9 mr-12' />
      {months.map(({ name, label, spells, hours }) => (
        <View key={name} accessible aria-label={label} className='flex-row items-center'>
          <Typography variant='caption' tone='soft' isCompact numberOfLines={1} className='w-9'>
            {name}
          </Typography>
          <SpellBar spells={spells} axis={axis} className='h-4 flex-1 rounded-sm' />
          <Typography variant='caption' isCompact className='w-12 text-right font-bold'>
            {hours}
          </Typography>
        </View>
      ))}
      <Legend />
    </View>
  )
}
