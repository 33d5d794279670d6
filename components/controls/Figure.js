import { View } from 'react-native'
import Typography from './Typography'

/** A small label over a bold value, which a screen reader takes as one. */
export default function Figure({ label, value, className = '' }) {
  return (
    <View accessible className={`gap-0.5 ${className}`}>
      <Typography variant='caption' tone='muted'>
        {label}
      </Typography>
      <Typography variant='readout'>{value}</Typography>
    </View>
  )
}
