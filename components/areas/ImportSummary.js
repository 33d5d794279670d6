import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import CardGroup from '../controls/CardGroup'
import Figure from '../controls/Figure'
import Icon from '../controls/Icon'
import ListRow from '../controls/ListRow'
import Typography from '../controls/Typography'

/** What a file held: found, estimated and skipped. */
export default function ImportSummary({ result, format }) {
  const { area, addressCount, skipped, heightDoubt } = result
  const { t } = useTranslation('areas')
  const figures = {
    buildings: format.number(area.buildingCount),
    trees: format.number(area.treeCount),
    addresses: format.number(addressCount),
    estimated: t('common:percent', { value: Math.round(area.estimatedShare * 100) }),
  }
  const skippedKinds = Object.keys(skipped).filter((kind) => skipped[kind] > 0)

  return (
    <>
      <View className='items-center gap-1 pt-2'>
        <Icon name='checkmark-circle' sizePt={44} tone='accent' />
        <Typography variant='readout' role='heading'>
          {t('summary.title')}
        </Typography>
        <Typography tone='soft' className='max-w-full text-center'>
          {area.name}
        </Typography>
      </View>
      <CardGroup title={t('summary.found')}>
        <View className='flex-row flex-wrap gap-y-3 px-4 py-3'>
          {Object.entries(figures).map(([name, value]) => (
            <Figure key={name} label={t(`summary.${name}`)} value={value} className='w-1/2' />
          ))}
        </View>
        {heightDoubt && (
          <View accessible className='gap-1 px-4 py-3'>
            <Typography variant='strong' tone='sun'>
              {t(`heightDoubt.${heightDoubt.kind}.cause`, { column: heightDoubt.key })}
            </Typography>
            <Typography variant='body' tone='soft'>
              {t(`heightDoubt.${heightDoubt.kind}.remedy`, { column: heightDoubt.key })}
            </Typography>
          </View>
        )}
        {area.estimatedShare > 0 && (
          <Typography variant='body' tone='muted' className='px-4 py-3'>
            {t('summary.estimateNote')}
          </Typography>
        )}
      </CardGroup>
      {skippedKinds.length > 0 && (
        <CardGroup title={t('skipped.title')}>
          {skippedKinds.map((kind) => (
            <ListRow
              key={kind}
              accessible
              title={t(`skipped.${kind}`)}
              detail={t(`skipped.${kind}Why`)}
            >
              <Typography variant='strong'>{format.number(skipped[kind])}</Typography>
            </ListRow>
          ))}
        </CardGroup>
      )}
    </>
  )
}
