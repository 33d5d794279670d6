export default function ViewModeChoice() {
  return null
}
