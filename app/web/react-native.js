export * from 'react-native-web'

// react-native-modal subscribes to it, and react-native-web's version logs an error.
export const BackHandler = { addEventListener: () => ({ remove() {} }) }
