export * from './hooks'
export { chooseServer, refreshUser, startSession } from './session'
export { siteVisited, userChanged } from './slices'
export { StoreProvider } from './StoreProvider'
