// A month grid in place of the system's calendar, which a browser doesn't have.
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import DiscButton from '../components/controls/DiscButton'
import Tappable from '../components/controls/Tappable'
import Typography from '../components/controls/Typography'
import { instantAt, localPartsOf } from '../utils/time/LocalDay'
import { DAY_MS, MONTHS_PER_YEAR } from '../utils/time/Minutes'

const DAYS_PER_WEEK = 7
const WEEKS_SHOWN = 6

/** Six weeks from the Monday on or before the first of a month, each day as its midnight UTC. */
function weeksOf(monthStart) {
  const daysSinceMonday = (new Date(monthStart).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK
  const dayAt = (index) => monthStart + (index - daysSinceMonday) * DAY_MS
  return Array.from({ length: WEEKS_SHOWN }, (_, week) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => dayAt(week * DAYS_PER_WEEK + weekday))
  )
}

function useWording() {
  const { i18n } = useTranslation()
  return (day, options) =>
    new Date(day).toLocaleDateString(i18n.language, { ...options, timeZone: 'UTC' })
}

function DayCell({ day, isChosen, isInMonth, onPress }) {
  const word = useWording()
  return (
    <Tappable
      aria-label={word(day, { dateStyle: 'long' })}
      aria-selected={isChosen}
      className={`h-11 flex-1 items-center justify-center rounded-xl ${isChosen ? 'bg-filled' : ''}`}
      onPress={onPress}
    >
      <Typography
        variant={isInMonth ? 'strong' : 'row'}
        tone={isInMonth || isChosen ? 'white' : 'muted'}
      >
        {word(day, { day: 'numeric' })}
      </Typography>
    </Tappable>
  )
}

export default function FakeDatePicker({ date, onChange, onDone }) {
  const word = useWording()
  const [monthStart, setMonthStart] = useState(instantAt({ ...date, day: 1 }, 'UTC'))
  const shown = localPartsOf(monthStart, 'UTC')
  const weeks = weeksOf(monthStart)
  const turn = (months) => () => setMonthStart(Date.UTC(shown.year, shown.month - 1 + months))

  return (
    <View>
      <View className='flex-row items-center'>
        <DiscButton
          label='Previous year'
          icon='play-back-outline'
          onPress={turn(-MONTHS_PER_YEAR)}
        />
        <DiscButton label='Previous month' icon='chevron-back' onPress={turn(-1)} />
        <Typography variant='heading' className='flex-1 text-center'>
          {word(monthStart, { month: 'long', year: 'numeric' })}
        </Typography>
        <DiscButton label='Next month' icon='chevron-forward' onPress={turn(1)} />
        <DiscButton label='Next year' icon='play-forward-outline' onPress={turn(MONTHS_PER_YEAR)} />
      </View>
      <View className='flex-row py-1'>
        {weeks[0].map((day) => (
          <Typography key={day} variant='overline' tone='muted' className='flex-1 text-center'>
            {word(day, { weekday: 'narrow' })}
          </Typography>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className='flex-row'>
          {week.map((day) => (
            <DayCell
              key={day}
              day={day}
              isChosen={day === instantAt(date, 'UTC')}
              isInMonth={localPartsOf(day, 'UTC').month === shown.month}
              onPress={() => {
                onChange(localPartsOf(day, 'UTC'))
                onDone()
              }}
            />
          ))}
        </View>
      ))}
    </View>
  )
}
