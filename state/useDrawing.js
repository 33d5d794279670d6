export const DrawingProvider = ({ children }) => children
export const useDrawing = () => ({ isDrawing: false, draft: null })
