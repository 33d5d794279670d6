export const EntitlementProvider = ({ children }) => children
export const useEntitlement = () => ({ isPro: false, allows: () => false })
