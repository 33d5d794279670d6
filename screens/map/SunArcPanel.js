export default function SunArcPanel() {
  return null
}
