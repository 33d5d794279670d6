export default function PlacesScreen() {
  return null
}
