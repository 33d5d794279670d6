import { useTranslation } from 'react-i18next'
import AdjustableTime from './AdjustableTime'
import { TIMELINE_HEIGHT_PT } from './TimelineLayout'
import TimelineTrack from './TimelineTrack'
import { useTimelineDrag } from './useTimelineDrag'

const STYLE = { height: TIMELINE_HEIGHT_PT }

/**
 * The ruler of time that slides under a fixed needle.
 * @param {object} props
 * @param {{dayStart, dayEnd, fullHours: {instant, label}[]}[]} props.days The viewed day, between its neighbours.
 * @param {{dayStart, dayEnd} | null} props.onlyDay The day that a drag may not leave, if any.
 * @param {Function} props.Strip A component to draw under the viewed day's bands.
 */
export default function Timeline({
  scrubber,
  onlyDay,
  valueText,
  onStep,
  onPassLimit,
  ...trackProps
}) {
  const { t } = useTranslation('time')
  const drag = useTimelineDrag({ scrubber, onlyDay, onPassLimit })
  return (
    <AdjustableTime
      gesture={drag}
      label={t('timeline')}
      valueText={valueText}
      onStep={onStep}
      style={STYLE}
    >
      <TimelineTrack
        position={scrubber.position}
        areOtherDaysLocked={onlyDay !== null}
        {...trackProps}
      />
    </AdjustableTime>
  )
}
