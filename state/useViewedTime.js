export const ViewedTimeProvider = ({ children }) => children
export const useViewedTime = () => ({ instant: 0, isLive: false })
export const useViewedDay = () => ({ timeZone: 'UTC' })
export const useTimeActions = () => ({})
