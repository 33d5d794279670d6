export default function SavePlaceSheet() {
  return null
}
