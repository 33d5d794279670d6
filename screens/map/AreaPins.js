export default function AreaPins() {
  return null
}
