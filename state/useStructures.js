export const StructuresProvider = ({ children }) => children
const NONE = { structures: [], activeStructures: [] }
export const useStructures = () => NONE
