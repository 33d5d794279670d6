import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import ChoicePills from '../../components/controls/ChoicePills'
import FloorStepper from '../../components/spot/FloorStepper'
import { useEntitlement } from '../../state/useEntitlement'
import { useGate } from '../../state/useGate'
import { useSpot } from '../../state/useSpot'
import { levelOf, topFloorAt } from '../../utils/spot/Floors'
import { useSpotWords } from './useSpotWords'

/** Ground, a floor or the roof. */
export default function LevelChoice() {
  const { t } = useTranslation('spot')
  const words = useSpotWords()
  const { allows } = useEntitlement()
  const gate = useGate()
  const { surfaceSpot, spot, setFloor } = useSpot()

  const level = levelOf(spot)
  const topFloor = topFloorAt(surfaceSpot)
  const options = [
    { value: 'ground', label: t('level.ground') },
    topFloor > 0 && { value: 'floor', label: t('level.floor'), isLocked: !allows('spotHeight') },
    surfaceSpot.surface.roof && { value: 'roof', label: t('level.roof') },
  ].filter(Boolean)

  function choose(chosen) {
    if (chosen === 'ground') setFloor(0)
    if (chosen === 'floor' && level !== 'floor') gate('spotHeight', () => setFloor(1))
    if (chosen === 'roof') setFloor(null)
  }

  return (
    <View className='gap-2'>
      <ChoicePills label={t('level.title')} options={options} value={level} onChange={choose} />
      {level === 'floor' && (
        <FloorStepper
          floor={spot.floor}
          topFloor={topFloor}
          label={words.floor(spot.floor)}
          onChange={setFloor}
        />
      )}
    </View>
  )
}
