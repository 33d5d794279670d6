export const useGate = () => () => {}
