import AsyncStorage from '@react-native-async-storage/async-storage'
import { Picker } from '@react-native-picker/picker'
import {
  act,
  fireEventAsync,
  renderAsync,
  screen
} from '@testing-library/react-native'

import App from 'App'
import { navigate } from 'navigation'
import { tokenStore } from 'platform/tokenStore'
import { installFakeApi } from './fakeApi'
import { aSite, aUser, NOW, SERVER } from './fixtures'

/** Starts the whole app on a phone that remembers what is `stored`, and nothing else. */
export async function launch({ token, ...stored } = {}) {
  await AsyncStorage.clear()
  await (token ? tokenStore.write(token) : tokenStore.clear())
  for (const [name, value] of Object.entries(stored)) {
    await AsyncStorage.setItem(`sitewave.${name}`, JSON.stringify(value))
  }
  await renderAsync(<App />)
}

function installFakes(fixtures) {
  jest.useFakeTimers({ now: new Date(NOW) })
  return installFakeApi(fixtures)
}

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))

/** Lets what is due at once happen, on a fake clock or the real one. */
const nextTick = () =>
  'clock' in setTimeout ? wait(0) : new Promise((done) => setTimeout(done))

export async function launchSignedOut(fixtures) {
  const fake = installFakes(fixtures)
  await launch({ serverUrl: SERVER })
  return fake
}

/** Starts signed in against the fake API, and goes to a screen of the first site. */
export async function launchAt(
  route,
  { params, user = aUser(), sites = [aSite()], ...fixtures } = {}
) {
  const fake = installFakes({ user, sites, ...fixtures })
  await launch({ serverUrl: SERVER, user, token: 'fake-token' })
  await screen.findByRole('heading', { name: 'Sites' })
  if (route !== 'Sites') await goTo(route, { siteId: sites[0].id, ...params })
  return fake
}

export const goTo = (route, params) => act(() => navigate(route, params))

/** Presses the topmost control of that name, as a dialog's button may share one with the page below. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name })
  await fireEventAsync.press(controls.at(-1))
}

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text)
  }
}

/** Turns the picker wheel of iOS to the option labelled `option`. */
export async function pick(label, option) {
  await press(label)
  await nextTick()
  const wheel = screen.UNSAFE_getAllByType(Picker).at(-1)
  const index = wheel.props.children.findIndex(
    ({ props }) => props.label === option
  )
  await fireEventAsync(wheel, 'valueChange', undefined, index)
  await press('Done')
}

export async function chooseFromMenu(menu, item) {
  await press(menu)
  await press(item, 'menuitem')
  // The item acts once the menu is gone.
  await nextTick()
}

export async function signUp({ name, email }) {
  await screen.findByRole('heading', { name: 'Create your account' })
  await fill({ Name: name, Email: email, Password: 'correct horse' })
  await press('Create account')
}

export async function addFirstSite(name) {
  await press('Create your first site')
  await fill({ Name: name })
  await press('Country')
  await fill({ 'Find a country': 'Germany' })
  await fireEventAsync.press(await screen.findByTestId('country-selector-DE'))
  await press('Create site')
}

export const expectText = async (text) =>
  expect(await screen.findByText(text)).toBeOnTheScreen()
