export default function DataCredit() {
  return null
}
