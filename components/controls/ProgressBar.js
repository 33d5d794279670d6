import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Typography from './Typography'

/** How far a job has come. `share` runs from 0 to 1. */
export default function ProgressBar({ label, share }) {
  const { t } = useTranslation()
  const percent = Math.floor(share * 100)
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className='flex-row items-center gap-2'
    >
      <View className='h-[5px] flex-1 overflow-hidden rounded-full bg-hairline'>
        <View className='h-full rounded-full bg-accent' style={{ width: `${percent}%` }} />
      </View>
      <Typography variant='caption' tone='soft' isCompact className='min-w-8 text-right'>
        {t('percent', { value: percent })}
      </Typography>
    </View>
  )
}
