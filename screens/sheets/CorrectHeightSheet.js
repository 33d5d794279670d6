export default function CorrectHeightSheet() {
  return null
}
