const RING_LINES = 500

/** logd: a ring of lines, numbered from 0 at each start. */
export function createLog(deviceClock) {
  let lines = []
  let nextId = 0

  function write(msg) {
    const line = { msg, id: nextId++, priority: 29, source: 1 }
    lines = [...lines.slice(1 - RING_LINES), { ...line, time: deviceClock() }]
  }

  return {
    write,
    restart() {
      lines = []
      nextId = 0
    },
    messages: () => lines.map(({ msg }) => msg),
    objects: () => ({
      log: {
        read: ({ lines: count }) => ({ log: lines.slice(-count) }),
        // It takes whatever fills the place of a date for one.
        write: ({ event }) => write(event.replace(/^(<\d+>)?(.{15} )?/, ''))
      }
    })
  }
}
