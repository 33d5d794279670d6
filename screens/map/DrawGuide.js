export default function DrawGuide() {
  return null
}
