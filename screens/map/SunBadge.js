export default function SunBadge() {
  return null
}
