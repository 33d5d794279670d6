// The system's calendar: inline on iOS, and a dialog on Android, which has no inline one.
// Props: `date` as `{year, month, day}`, `onChange(date)`, and `onDone()` for a final choice.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import Button from '../components/controls/Button'
import { colors } from '../components/theme'

const NOON_HOUR = 12
const CENTERED = { alignSelf: 'center' }
// The years for which suncalc's series and the zone rules can be trusted.
const DATE_RANGE = {
  minimumDate: new Date(1900, 0, 1),
  maximumDate: new Date(2100, 11, 31, 23, 59),
}

// The calendar works in the device's zone, which need not be the viewed one, so only the year,
// month and day pass between them. Noon exists on every date; midnight doesn't.
const toDeviceDate = ({ year, month, day }) => new Date(year, month - 1, day, NOON_HOUR)

function fromDeviceDate(date) {
  return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() }
}

/** Turning its month wheel already changes the date, so no change is final. */
function InlineCalendar({ date, onChange }) {
  const { t, i18n } = useTranslation('time')
  return (
    <DateTimePicker
      accessibilityLabel={t('date.calendar')}
      {...DATE_RANGE}
      mode='date'
      display='inline'
      themeVariant='dark'
      accentColor={colors.accent}
      locale={i18n.language}
      style={CENTERED}
      value={toDeviceDate(date)}
      onValueChange={(event, picked) => onChange(fromDeviceDate(picked))}
    />
  )
}

function CalendarDialogButton({ date, onChange, onDone }) {
  const { t } = useTranslation('time')

  function openDialog() {
    DateTimePickerAndroid.open({
      ...DATE_RANGE,
      mode: 'date',
      value: toDeviceDate(date),
      onValueChange(event, picked) {
        onChange(fromDeviceDate(picked))
        onDone()
      },
    })
  }

  return <Button icon='calendar-outline' label={t('date.openCalendar')} onPress={openDialog} />
}

export default Platform.select({ ios: InlineCalendar, android: CalendarDialogButton })
