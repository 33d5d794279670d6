export default function HeatOverlay() {
  return null
}
