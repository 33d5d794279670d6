export const CameraProvider = ({ children }) => children
const VIEW = { camera: { lat: 25, lon: 10, zoom: 2, headingDeg: 0, tiltDeg: 0 }, isZoomedOut: true }
export const useCamera = () => VIEW
export const useCameraActions = () => ({ flyTo() {}, jumpTo() {}, setMode() {} })
