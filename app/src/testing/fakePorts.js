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

export function fakePorts(data, { siteResource }) {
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
  const settings = siteResource('portSettings')
  return {
    portLabels: siteResource('portLabels'),
    portSettings: {
      ...settings,
      create: (...call) => showOnPort(settings.create(...call)),
      update: (...call) => showOnPort(settings.update(...call))
    }
  }
}
