export { QuickSearch } from './QuickSearch'
export { SiteFinder } from './SiteFinder'
