export const SpotProvider = ({ children }) => children
