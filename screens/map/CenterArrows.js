export default function CenterArrows() {
  return null
}
