import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MAX_FILE_MB } from '../../utils/area/AreaFile'
import Button from '../controls/Button'
import CardGroup from '../controls/CardGroup'
import Typography from '../controls/Typography'

// About ten metres, and short enough to type.
const BOUND_DIGITS = 4

function Step({ number, text }) {
  return (
    <View accessible className='flex-row items-center gap-3 px-4 py-3'>
      <View className='h-8 w-8 items-center justify-center rounded-full bg-accentTint'>
        <Typography variant='strong' tone='accent' isCompact>
          {number}
        </Typography>
      </View>
      <Typography tone='soft' className='flex-1 leading-5'>
        {text}
      </Typography>
    </View>
  )
}

function Bound({ bbox, side }) {
  const { t } = useTranslation('areas')
  return (
    <View accessible className='min-w-24 items-center rounded-[10px] bg-page px-3 py-1.5'>
      <Typography variant='caption' tone='muted' isCompact>
        {t(`guide.${side}`)}
      </Typography>
      <Typography variant='strong' selectable isCompact>
        {bbox[side].toFixed(BOUND_DIGITS)}
      </Typography>
    </View>
  )
}

/** How to get a file, with the bounds to export, laid out as openstreetmap.org asks for them. */
export default function ExportGuide({ bbox, sideLength, onOpenSite }) {
  const { t } = useTranslation('areas')
  return (
    <>
      <CardGroup title={t('guide.title')}>
        {t('guide.steps', { returnObjects: true }).map((text, index) => (
          <Step key={text} number={index + 1} text={text} />
        ))}
      </CardGroup>
      <CardGroup title={t('guide.bounds')}>
        <View className='items-center gap-1 px-4 py-3'>
          <Bound bbox={bbox} side='north' />
          <View className='flex-row gap-12'>
            <Bound bbox={bbox} side='west' />
            <Bound bbox={bbox} side='east' />
          </View>
          <Bound bbox={bbox} side='south' />
          <Typography variant='body' tone='muted' className='pt-2 text-center'>
            {t('guide.boundsNote', { sideLength })}
          </Typography>
        </View>
        <Button
          kind='link'
          role='link'
          icon='open-outline'
          label={t('guide.openSite')}
          onPress={onOpenSite}
        />
      </CardGroup>
      <Typography variant='body' tone='muted' className='px-1 leading-4'>
        {t('guide.formats', { maxMb: MAX_FILE_MB })}
      </Typography>
    </>
  )
}
