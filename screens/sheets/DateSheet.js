export default function DateSheet() {
  return null
}
