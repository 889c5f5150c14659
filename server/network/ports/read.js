/** The ports that carry one VLAN alone, for the site's configuration. */
export const dedicatedPorts = (db, siteId) =>
  db('port_settings')
    .where({ siteId })
    .whereNotNull('vlanId')
    .orderBy(['deviceId', 'port'])
    .select('deviceId', 'port', 'vlanId')

/** Adds what people set to the `ports` that a device reports. */
export async function withSettings(db, deviceId, ports) {
  const rows = await db('port_settings as setting')
    .leftJoin('port_labels as label', 'label.id', 'setting.colorLabelId')
    .where({ deviceId })
    .select('setting.*', 'label.name', 'label.color')
  return ports.map((port) => {
    const row = rows.find((found) => found.port === port.name)
    const { id, revision, name, color, colorLabelId = null } = row ?? {}
    // A port may have become a WAN port since it was set.
    const vlanId = port.role === 'wan' ? null : row?.vlanId
    return {
      deviceId,
      ...port,
      colorLabelId,
      colorLabel: colorLabelId && { name, color },
      setting: row ? { id, revision, vlanId } : null
    }
  })
}
