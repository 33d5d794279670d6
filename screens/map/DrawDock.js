export default function DrawDock() {
  return null
}
