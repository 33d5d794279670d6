import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '../controls/Icon'
import ListRow from '../controls/ListRow'
import Typography from '../controls/Typography'
import { useAnnouncement } from '../controls/useAnnouncement'

const RESULT_ICONS = {
  success: { name: 'checkmark-circle', tone: 'accent' },
  restored: { name: 'checkmark-circle', tone: 'accent' },
  cancel: { name: 'close-circle-outline', tone: 'soft' },
  pending: { name: 'hourglass-outline', tone: 'sun' },
  error: { name: 'alert-circle', tone: 'error' },
  nothingToRestore: { name: 'receipt-outline', tone: 'soft' },
  unavailable: { name: 'cloud-offline-outline', tone: 'sun' },
}

/** How a purchase or a restore ended: filling a sheet or, with `isRow`, as one row of a card. */
export default function PurchaseResult({ result, isRow = false }) {
  const { t } = useTranslation('upgrade')
  const { name, tone } = RESULT_ICONS[result]
  const title = t(`results.${result}.title`)
  const detail = t(`results.${result}.detail`)
  useAnnouncement(title)

  if (isRow) return <ListRow icon={name} iconTone={tone} title={title} detail={detail} />
  return (
    <View className='items-center gap-2 px-2 py-6'>
      <Icon name={name} sizePt={44} tone={tone} />
      <Typography variant='readout' className='text-center'>
        {title}
      </Typography>
      <Typography tone='soft' className='text-center'>
        {detail}
      </Typography>
    </View>
  )
}
