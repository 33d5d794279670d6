export default function BillingChoices() {
  return null
}
