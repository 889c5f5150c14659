// A network such as an owner makes by hand, before there is any agent.
import assert from 'node:assert/strict'

const WIRELESS = '/etc/config/wireless'
// On flash, so that the way back outlasts a power cut.
const SAVED = '/etc/wireless.before-device-check'
const SECTION = 'wireless.device_check'

export async function expectNoEarlierRun({ shell }) {
  assert.ok(
    !(await shell.succeeds(`test -e ${SAVED}`)),
    `An earlier check did not clean up. On the device, run: mv ${SAVED} ${WIRELESS} && reload_config`
  )
}

export function addOwnNetwork(device, { name, password, band, country }) {
  const radio = device.radios.find((one) => one.band === band)
  // An idle radio may hold the stock network, which is open.
  const wakeRadio = [
    ...radio.sections.map((section) => `${section}.disabled=1`),
    `${radio.name}.disabled=0`
  ].map((setting) => `wireless.${setting}`)
  const settings = [
    // On 25.12 the last radio's country counts for all, and a stock 6 GHz radio's is invalid.
    ...device.radios.map(({ name }) => `wireless.${name}.country=${country}`),
    ...(radio.inUse ? [] : wakeRadio),
    `${SECTION}=wifi-iface`,
    `${SECTION}.device=${radio.name}`,
    `${SECTION}.mode=ap`,
    `${SECTION}.network=lan`,
    `${SECTION}.ssid=${name}`,
    `${SECTION}.encryption=psk2`,
    `${SECTION}.key=${password}`
  ]
  return device.shell.run(
    `cp -p ${WIRELESS} ${SAVED} && uci batch && uci commit wireless && reload_config`,
    { input: settings.map((setting) => `set ${setting}\n`).join('') }
  )
}

export const removeOwnNetwork = ({ shell }) =>
  shell.run(
    `[ ! -e ${SAVED} ] || { uci revert wireless; mv ${SAVED} ${WIRELESS} && reload_config; }`
  )
