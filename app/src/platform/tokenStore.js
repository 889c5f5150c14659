import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword
} from 'react-native-keychain'

const ENTRY = { service: 'sitewave.session' }

/** The session token, in the Keychain or Keystore and out of backups. */
export const tokenStore = {
  async read() {
    const entry = await getGenericPassword(ENTRY)
    return entry ? entry.password : null
  },
  write: (token) =>
    setGenericPassword('session', token, {
      ...ENTRY,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
    }),
  clear: () => resetGenericPassword(ENTRY)
}
