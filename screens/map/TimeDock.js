export default function TimeDock() {
  return null
}
