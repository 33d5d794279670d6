import Ionicons from '@expo/vector-icons/Ionicons'
import { colors } from '../theme'

/** An Ionicon in a theme colour. Screen readers skip it: its control carries the name. */
export default function Icon({ name, sizePt = 22, tone = 'white' }) {
  return <Ionicons name={name} size={sizePt} color={colors[tone]} aria-hidden />
}
