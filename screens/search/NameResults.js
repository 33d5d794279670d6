import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import EmptyState from '../../components/controls/EmptyState'
import Typography from '../../components/controls/Typography'
import ResultGroup from '../../components/search/ResultGroup'
import { useAreas } from '../../state/useAreas'
import { useFormat } from '../../state/useFormat'
import { usePlaces } from '../../state/usePlaces'
import { createNameFilter } from '../../utils/search/Folding'

const MAX_SAVED_PLACES = 5

function useAreaResults(text) {
  const { t } = useTranslation('search')
  const { areas } = useAreas()
  const format = useFormat()
  return createNameFilter(areas)(text).map(({ name, center, buildingCount, treeCount }) => {
    const counts = { buildings: format.number(buildingCount), trees: format.number(treeCount) }
    return { kind: 'area', name, detail: t('areaContents', counts), ...center }
  })
}

function usePlaceResults(text) {
  const { places } = usePlaces()
  const format = useFormat()
  const findPlaces = useMemo(() => createNameFilter(places), [places])
  const newest = findPlaces(text).slice(-MAX_SAVED_PLACES).reverse()
  return newest.map(({ name, address, lat, lon }) => ({
    kind: 'place',
    name,
    detail: address ?? format.coordinates({ lat, lon }),
    lat,
    lon,
  }))
}

/**
 * The covered areas and saved places that fit the text, which need no Geocoder, and then the
 * Geocoder's `answer`.
 */
export default function NameResults({ text, answer, onChoose }) {
  const { t } = useTranslation('search')
  const { suggestions, isSearching, isOffline } = answer
  const areas = useAreaResults(text)
  const places = usePlaceResults(text)
  const isEmpty = areas.length + places.length + suggestions.length === 0

  return (
    <>
      <ResultGroup title={t('coveredAreas')} results={areas} onChoose={onChoose} />
      <ResultGroup title={t('savedPlaces')} results={places} onChoose={onChoose} />
      <ResultGroup title={t('suggestions')} results={suggestions} onChoose={onChoose} />
      {text === '' && (
        <Typography variant='body' tone='muted' className='px-1'>
          {t('hint')}
        </Typography>
      )}
      {isOffline && (
        <EmptyState icon='cloud-offline-outline' message={t('offline')} detail={t('offlineHelp')} />
      )}
      {text !== '' && isEmpty && !isSearching && !isOffline && (
        <EmptyState
          icon='search-outline'
          message={t('noMatch', { text })}
          detail={t('noMatchHelp')}
        />
      )}
    </>
  )
}
