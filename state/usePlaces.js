export const PlacesProvider = ({ children }) => children
