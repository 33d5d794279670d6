export default function OverlayChoice() {
  return null
}
