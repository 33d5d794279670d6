export default function CompassControl() {
  return null
}
