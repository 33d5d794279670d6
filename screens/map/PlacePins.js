export default function PlacePins() {
  return null
}
