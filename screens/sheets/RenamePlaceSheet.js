export default function RenamePlaceSheet() {
  return null
}
