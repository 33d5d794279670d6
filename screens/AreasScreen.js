export default function AreasScreen() {
  return null
}
