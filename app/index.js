import { AppRegistry } from 'react-native'
import App from './src/App'
import { watchForCrashes } from './src/platform/crashReports'

watchForCrashes()
AppRegistry.registerComponent('Sitewave', () => App)
