// What one device may send. docs/maintainers/agent-protocol.md says what happens beyond each.
export const LIMITS = {
  requestBytes: 512 * 1024,
  inflatedBytes: 16 * 1024 * 1024,
  reportsPerRequest: 120,
  reportBytes: 1024 * 1024,
  sectionsPerReport: 256,
  stations: 2048,
  hosts: 4096,
  ports: 128,
  radios: 16,
  ownMacs: 8,
  logLines: 4096
}
