export default function AddAreaScreen() {
  return null
}
