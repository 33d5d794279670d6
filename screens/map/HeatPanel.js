export default function HeatPanel() {
  return null
}
