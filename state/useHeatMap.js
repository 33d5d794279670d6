export const HeatMapProvider = ({ children }) => children
export const useHeatMap = () => ({ isShowing: false })
