export default function UpgradeSheet() {
  return null
}
