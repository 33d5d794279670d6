import { useTranslation } from 'react-i18next'
import CardGroup from '../controls/CardGroup'
import ListRow from '../controls/ListRow'
import Typography from '../controls/Typography'

const LOOKS = {
  coordinates: { icon: 'locate', iconTone: 'accent' },
  place: { icon: 'bookmark', iconTone: 'accent' },
  area: { icon: 'sunny', iconTone: 'sun' },
  town: { icon: 'business' },
  street: { icon: 'trail-sign' },
  address: { icon: 'home' },
  spot: { icon: 'location' },
}

/** A titled card of `{kind, name, detail, lat, lon, areaId?}` results, or nothing without any. */
export default function ResultGroup({ title, results, onChoose }) {
  const { t } = useTranslation('search')
  if (results.length === 0) return null

  return (
    <CardGroup title={title}>
      {results.map((result, index) => (
        <ListRow
          key={index}
          {...LOOKS[result.kind]}
          title={result.name}
          detail={result.detail}
          aria-label={[result.name, result.detail].filter(Boolean).join(', ')}
          accessibilityHint={result.areaId && t('hasShadows')}
          onPress={() => onChoose(result)}
        >
          {result.areaId && (
            <Typography variant='caption' tone='sun' isCompact>
              {t('hasShadows')}
            </Typography>
          )}
        </ListRow>
      ))}
    </CardGroup>
  )
}
