export const SceneProvider = ({ children }) => children
export const useScene = () => ({ scene: null, status: 'loading', centerCoverage: null })
