import { StackActions, useNavigation } from '@react-navigation/native'
import { useEffectEvent, useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import Button from '../../components/controls/Button'
import EmptyState from '../../components/controls/EmptyState'
import Remark from '../../components/spot/Remark'
import { colors } from '../../components/theme'
import { useCamera, useCameraActions } from '../../state/useCamera'
import { usePlaces } from '../../state/usePlaces'
import { useScene } from '../../state/useScene'
import { useSheet } from '../../state/useSheet'
import { useSpot } from '../../state/useSpot'
import { STREET_ZOOM } from '../../utils/camera/Limits'
import BlockerList from '../report/BlockerList'
import { GoldenHours, SunnySpells } from '../report/DaySpells'
import DaySummary from '../report/DaySummary'
import EstimateRange from '../report/EstimateRange'
import KeepFloorButton from '../report/KeepFloorButton'
import LevelChoice from '../report/LevelChoice'
import SaveSpotButton from '../report/SaveSpotButton'
import WallNote from '../report/WallNote'
import YearSection from '../report/YearSection'
import Sheet from './Sheet'

/** Why there are no figures, and what to do about it. */
function NoReport() {
  const { t } = useTranslation('spot')
  const { navigate } = useNavigation()
  const { closeSheet } = useSheet()
  const { status, retry } = useScene()

  function showAreas() {
    closeSheet()
    navigate('Areas')
  }

  if (status === 'loading') {
    return (
      <EmptyState icon='business-outline' message={t('loading')}>
        <ActivityIndicator color={colors.accent} />
      </EmptyState>
    )
  }
  if (status === 'failed') {
    return (
      <EmptyState icon='alert-circle-outline' message={t('home:banner.loadFailed')}>
        <Button label={t('common:retry')} onPress={() => retry()} />
      </EmptyState>
    )
  }
  return (
    <>
      <EmptyState icon='business-outline' message={t('home:banner.noData')} detail={t('uncovered')}>
        <Button label={t('home:banner.seeAreas')} onPress={showAreas} />
      </EmptyState>
      <GoldenHours />
    </>
  )
}

/** When a point gets sun. The report is always of the map's centre, so it first moves the map there. */
export default function ReportSheet({ point, placeId }) {
  const { t } = useTranslation('spot')
  const navigation = useNavigation()
  const { camera } = useCamera()
  const { flyTo } = useCameraActions()
  const { spot, day, setFloor } = useSpot()
  const place = usePlaces().places.find(({ id }) => id === placeId)

  const centerOnPoint = useEffectEvent(() => {
    navigation.dispatch(StackActions.popTo('Map'))
    const isCentered = camera.lat === point.lat && camera.lon === point.lon
    if (!isCentered) flyTo({ ...point, zoom: Math.max(camera.zoom, STREET_ZOOM) })
    if (place) setFloor(place.floor, point)
  })
  useLayoutEffect(() => centerOnPoint(), [])

  return (
    <Sheet icon='sunny-outline' title={place?.name ?? t('title')} showsMap isLow>
      {day ? (
        <>
          <LevelChoice />
          <DaySummary />
          {place && <KeepFloorButton place={place} />}
          {spot.wall && <WallNote />}
          {spot.coverage === 'drawings' && (
            <Remark icon='pencil-outline' tone='sun'>
              {t('home:banner.drawingsOnly')}
            </Remark>
          )}
          <EstimateRange />
          <SunnySpells />
          <GoldenHours />
          <BlockerList />
          <YearSection />
          <Remark icon='information-circle-outline'>{t('limits')}</Remark>
        </>
      ) : (
        <NoReport />
      )}
      {!place && <SaveSpotButton />}
    </Sheet>
  )
}
