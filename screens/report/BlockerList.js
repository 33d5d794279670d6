import { useTranslation } from 'react-i18next'
import Titled from '../../components/controls/Titled'
import BlockerRow from '../../components/spot/BlockerRow'
import { useFormat } from '../../state/useFormat'
import { useSpot } from '../../state/useSpot'
import { compassPointOf } from '../../utils/geo/Angles'
import CorrectHeightButton from './CorrectHeightButton'
import { useMapWindow } from './useMapWindow'

/** Keeps a figure and its units on one line. */
const unbroken = (text) => text.replaceAll(' ', '\u00a0')

const heightOriginOf = ({ source, heightFrom = 'measured' }) =>
  source === 'structure' ? 'corrected' : heightFrom

/** What takes the most sun. A tap highlights one on the map and brings it into view. */
export default function BlockerList() {
  const { t } = useTranslation('spot')
  const format = useFormat()
  const { blockers, highlighted, highlight } = useSpot()
  const { zoomToShow } = useMapWindow()
  if (blockers.length === 0) return null

  const describe = ({ caster, minutes, bearingDeg, placement }) =>
    t(`blockers.${placement}`, {
      name: caster.label ?? t(`blockers.kind.${caster.source}`),
      height: unbroken(format.length(caster.heightM)),
      direction: t(`towards.${compassPointOf(bearingDeg)}`),
      duration: unbroken(format.duration(minutes)),
    })

  function show({ caster, distanceM }) {
    highlight(caster.id)
    zoomToShow(distanceM)
  }

  return (
    <Titled title={t('blockers.title')}>
      {blockers.map((blocker) => (
        <BlockerRow
          key={blocker.caster.id}
          source={blocker.caster.source}
          title={describe(blocker)}
          detail={t(`blockers.heightFrom.${heightOriginOf(blocker.caster)}`)}
          isHighlighted={blocker === highlighted}
          onPress={() => show(blocker)}
        >
          {blocker === highlighted && (
            <CorrectHeightButton caster={blocker.caster} label={t('correction.open')} />
          )}
        </BlockerRow>
      ))}
    </Titled>
  )
}
