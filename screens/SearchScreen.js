import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useDebounce } from 'use-debounce'
import EmptyState from '../components/controls/EmptyState'
import Page, { PageBody } from '../components/controls/Page'
import ResultGroup from '../components/search/ResultGroup'
import SearchField from '../components/search/SearchField'
import { useCamera } from '../state/useCamera'
import { useSuggestions } from '../state/useGeocoder'
import { parseCoordinates } from '../utils/geo/Coordinates'
import { isLink } from '../utils/geo/MapLinks'
import { useShowOnMap } from './map/useShowOnMap'
import CoordinateProblem from './search/CoordinateProblem'
import NameResults from './search/NameResults'

const DEBOUNCE_MS = 300
// A town with no shadows opens wide, so that the user can find their own street in it.
const TOWN_ZOOM = 13
const SHOWN_DECIMALS = 6

const shorten = (angleDeg) => Number(angleDeg.toFixed(SHOWN_DECIMALS))

/** Finds a place by its name or its coordinates, and flies the map there. */
export default function SearchScreen({ navigation }) {
  const { t } = useTranslation('search')
  const showOnMap = useShowOnMap()
  // Fixed when the screen opens, or the results would reorder as the map starts to fly.
  const [near] = useState(useCamera().camera)
  const [text, setText] = useState('')
  const [pausedText, debounce] = useDebounce(text.trim(), DEBOUNCE_MS)

  // Good coordinates are offered at once. Names and complaints wait for a pause in the typing.
  const typed = parseCoordinates(text)
  const askedText = text === '' ? '' : pausedText
  const asked = parseCoordinates(askedText)
  const name = asked.status === 'notCoordinates' && !isLink(askedText) ? askedText : ''
  const answer = useSuggestions(name, near)

  function choose({ kind, areaId, lat, lon }) {
    Keyboard.dismiss()
    showOnMap({ lat, lon, zoom: kind === 'town' && !areaId ? TOWN_ZOOM : undefined })
  }

  function renderResults() {
    if (typed.status === 'ok') {
      const { lat, lon } = typed
      const label = t('goTo', { lat: shorten(lat), lon: shorten(lon) })
      const result = { kind: 'coordinates', name: label, lat, lon }
      return <ResultGroup title={t('coordinates')} results={[result]} onChoose={choose} />
    }
    if (asked.status === 'outOfRange' || asked.status === 'ambiguous') {
      return <CoordinateProblem key={askedText} {...asked} />
    }
    if (asked.status === 'notCoordinates' && isLink(askedText)) {
      return (
        <EmptyState icon='link-outline' message={t('unreadableLink')} detail={t('advice.link')} />
      )
    }
    return <NameResults text={name} answer={answer} onChoose={choose} />
  }

  const field = (
    <SearchField
      text={text}
      isSearching={answer.isSearching}
      onChangeText={setText}
      onSubmit={() => (typed.status === 'ok' ? choose(typed) : debounce.flush())}
    />
  )

  return (
    <Page headerContent={field} onBack={navigation.goBack}>
      <PageBody>{renderResults()}</PageBody>
    </Page>
  )
}
