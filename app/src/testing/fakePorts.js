import { listOf } from './fixtures'

export const aPort = (fields) => ({
  name: 'lan1',
  index: 1,
  role: 'lan',
  up: true,
  speedMbps: 1000,
  vlanIds: [],
  poeW: null,
  colorLabelId: null,
  colorLabel: null,
  setting: null,
  ...fields
})

export function fakePorts(data, { add, update, remove }) {
  function showOnPort(setting) {
    const { id, deviceId, port, colorLabelId, vlanId } = setting
    const { ports } = data.devices.find((device) => device.id === deviceId)
    Object.assign(
      ports.find(({ name }) => name === port),
      {
        colorLabelId,
        colorLabel:
          data.portLabels.find((label) => label.id === colorLabelId) ?? null,
        setting: { id, vlanId, revision: 1 }
      }
    )
    return setting
  }
  const methodsOf = (list, afterSave = (item) => item) => ({
    list: () => listOf(data[list]),
    create: (siteId, values) =>
      afterSave(add(list, { ...values, siteId, revision: 1 })),
    update: (id, values) => afterSave(update(list)(id, values)),
    remove: remove(list)
  })
  return {
    portLabels: methodsOf('portLabels'),
    portSettings: methodsOf('portSettings', showOnPort)
  }
}
