import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Button from '../../components/controls/Button'
import AddressCard from '../../components/places/AddressCard'
import NameField from '../../components/places/NameField'
import { showInfo } from '../../state/Notices'
import { useFormat } from '../../state/useFormat'
import { useGate } from '../../state/useGate'
import { useAddressAt, useZoneAt } from '../../state/useGeocoder'
import { usePlaces } from '../../state/usePlaces'
import { useServices } from '../../state/useServices'
import { useSheet } from '../../state/useSheet'
import { tidyName } from '../../utils/places/Names'
import { withoutPlace } from '../../utils/places/PlaceList'
import Sheet from './Sheet'

/** Names and saves a point, with its floor if it comes from a report. Saving never waits for the address. */
export default function SavePlaceSheet({ point, floor }) {
  const { t } = useTranslation('places')
  const { device } = useServices()
  const { places, save } = usePlaces()
  const { address, isOffline } = useAddressAt(point)
  const { timeZone } = useZoneAt(point)
  const { closeSheet } = useSheet()
  const gate = useGate()
  const format = useFormat()
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: '' } })
  // Chosen once, so that a double tap on Save stores one place.
  const [id] = useState(() => device.newId())

  async function store(name) {
    const isSaved = await save({
      id,
      name,
      lat: point.lat,
      lon: point.lon,
      address,
      timeZone,
      floor,
    })
    if (!isSaved) return
    closeSheet()
    // This also replaces an offer to undo a deletion, which could now pass the free limit.
    showInfo(t('saved', { name }))
  }

  const submit = handleSubmit(({ name }) => {
    const placeCount = withoutPlace(places, id).length
    return gate('morePlaces', () => store(tidyName(name)), { placeCount })
  })

  return (
    <Sheet
      icon='bookmark'
      title={t('saveTitle')}
      hasUnsavedText={formState.isDirty}
      footer={<Button label={t('common:save')} isBusy={formState.isSubmitting} onPress={submit} />}
    >
      <NameField control={control} placeholder={t('name.placeholder')} onSubmitEditing={submit} />
      <AddressCard
        address={address}
        coordinates={format.coordinates(point)}
        isOffline={isOffline}
      />
    </Sheet>
  )
}
