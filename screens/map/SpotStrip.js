export default function SpotStrip() {
  return null
}
