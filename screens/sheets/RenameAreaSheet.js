export default function RenameAreaSheet() {
  return null
}
