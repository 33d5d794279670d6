export default function SpotOverlay() {
  return null
}
