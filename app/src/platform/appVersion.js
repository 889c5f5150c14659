import { getReadableVersion } from 'react-native-device-info'

export const appVersion = getReadableVersion
