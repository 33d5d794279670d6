export default function ShadowOverlay() {
  return null
}
