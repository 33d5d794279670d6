export default function StructuresScreen() {
  return null
}
