export default function DrawOverlay() {
  return null
}
