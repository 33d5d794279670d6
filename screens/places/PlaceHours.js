export default function PlaceHours() {
  return null
}
