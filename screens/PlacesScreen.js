import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../components/controls/Button'
import EmptyState from '../components/controls/EmptyState'
import Page from '../components/controls/Page'
import PageList from '../components/controls/PageList'
import { useFirstTapOnly } from '../state/useFirstTapOnly'
import { usePlaces } from '../state/usePlaces'
import HoursDate from './places/HoursDate'
import PlaceAllowance from './places/PlaceAllowance'
import PlaceItem from './places/PlaceItem'
import { useDeletePlace } from './places/useDeletePlace'

/** The saved places, newest first. */
export default function PlacesScreen({ navigation }) {
  const { t } = useTranslation('places')
  const { places } = usePlaces()
  const deletePlace = useFirstTapOnly(useDeletePlace())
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
        <PageList
          data={items}
          keyExtractor={({ place }) => place.id}
          renderItem={({ item }) => <PlaceItem {...item} onDelete={deletePlace} />}
          ListHeaderComponent={
            <>
              <PlaceAllowance />
              <HoursDate />
            </>
          }
        />
      )}
    </Page>
  )
}
