import AsyncStorage from '@react-native-async-storage/async-storage'

// Each has its own key, so that two tabs overwrite only what they changed.
const REMEMBERED = {
  user: (state) => state.session.user,
  serverUrl: (state) => state.session.serverUrl,
  siteId: (state) => state.currentSite.id,
  preferences: (state) => state.preferences
}

/** Storage may be full or switched off. The app then works, and forgets. */
export const ignoreStorageFailure = () => null

const keyOf = (name) => `sitewave.${name}`

export async function recall() {
  const read = async (name) =>
    JSON.parse(await AsyncStorage.getItem(keyOf(name)))
  const entries = Object.keys(REMEMBERED).map(async (name) => [
    name,
    await read(name).catch(ignoreStorageFailure)
  ])
  return Object.fromEntries(await Promise.all(entries))
}

/** Middleware that saves the parts of the state that outlive the app. */
export const remember = (store) => (next) => (action) => {
  const before = store.getState()
  const result = next(action)
  for (const [name, select] of Object.entries(REMEMBERED)) {
    const value = select(store.getState())
    if (value === select(before)) continue
    const saving =
      value === null
        ? AsyncStorage.removeItem(keyOf(name))
        : AsyncStorage.setItem(keyOf(name), JSON.stringify(value))
    saving.catch(ignoreStorageFailure)
  }
  return result
}
