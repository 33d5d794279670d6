import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'

export const network = {
  /** Calls back with whether the device is online: soon, then on each change. */
  watch(onChange) {
    // An unknown state counts as online, so that it never locks anyone out of search.
    const report = ({ isConnected }) => onChange(isConnected !== false)
    const subscription = addNetworkStateListener(report)
    // Android's listener is silent until the first change.
    getNetworkStateAsync().then(report, () => onChange(true))
    return () => subscription.remove()
  },
}
