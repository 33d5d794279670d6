export default function UvReadout() {
  return null
}
