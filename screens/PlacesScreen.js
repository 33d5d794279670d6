import { FlashList } from '@shopify/flash-list'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../components/controls/Button'
import EmptyState from '../components/controls/EmptyState'
import Page from '../components/controls/Page'
import { usePlaces } from '../state/usePlaces'
import PlaceAllowance from './places/PlaceAllowance'
import PlaceItem from './places/PlaceItem'

// Lets the last row scroll clear of the undo notice.
const LIST_PADDING = { paddingBottom: 80 }

const renderItem = ({ item }) => <PlaceItem {...item} />

/** The saved places, newest first. */
export default function PlacesScreen({ navigation }) {
  const { t } = useTranslation('places')
  const { places } = usePlaces()
  const items = useMemo(
    () => places.map((place, olderCount) => ({ place, olderCount })).reverse(),
    [places]
  )

  return (
    <Page title={t('title')} onBack={navigation.goBack}>
      {items.length === 0 ? (
        <EmptyState icon='bookmark-outline' message={t('empty')}>
          <Button icon='map-outline' label={t('toMap')} onPress={() => navigation.popTo('Map')} />
        </EmptyState>
      ) : (
        <FlashList
          data={items}
          keyExtractor={({ place }) => place.id}
          renderItem={renderItem}
          ListHeaderComponent={PlaceAllowance}
          contentContainerStyle={LIST_PADDING}
          // Otherwise undoing the first row's deletion would put it back above the visible part.
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Page>
  )
}
