import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import DiscButton from '../../components/controls/DiscButton'
import ArcIcon from '../../components/home/ArcIcon'
import { useGatedButton } from '../../state/useGate'
import { useHeatMap } from '../../state/useHeatMap'
import HeatPanel from '../heat/HeatPanel'
import DaylightShortcut from '../time/DaylightShortcut'
import SunArcPanel from '../time/SunArcPanel'
import LocateButton from './LocateButton'

/** What floats above the dock: the sun arc or the heat map's panel, and the round buttons. */
export default function MapControls() {
  const { t } = useTranslation('home')
  const [wantsArc, setWantsArc] = useState(false)
  const arcButton = useGatedButton('sunArc', () => setWantsArc(true))
  // The arc turns shadows, which a heat map hides. Together they would cover a small phone's map.
  const offersArc = useHeatMap().status === 'off'
  const isArcOpen = offersArc && wantsArc && !arcButton.isLocked

  return (
    <View pointerEvents='box-none' className='gap-2'>
      {isArcOpen && <SunArcPanel />}
      <View pointerEvents='box-none' className='flex-row items-end gap-2'>
        <View pointerEvents='box-none' className='flex-1 gap-2'>
          <DaylightShortcut />
          <HeatPanel />
        </View>
        {offersArc && (
          <DiscButton
            label={t('sunArc')}
            surface={isArcOpen ? 'filled' : 'floating'}
            aria-expanded={isArcOpen}
            isLocked={arcButton.isLocked}
            onPress={isArcOpen ? () => setWantsArc(false) : arcButton.onPress}
          >
            <ArcIcon />
          </DiscButton>
        )}
        <LocateButton />
      </View>
    </View>
  )
}
