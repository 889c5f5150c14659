const RESPAWN_S = 5

/** procd, for one service. `errors` gets whatever the service prints. */
export function createProcd({ start, time, errors }) {
  let service

  async function supervise(command) {
    const current = (service = start(command))
    current.child.stderr.on('data', (chunk) => errors.push(String(chunk)))
    await current.ended
    if (service !== current) return
    await time.sleep(RESPAWN_S)
    if (service === current) supervise(command)
  }

  function forget() {
    const stopped = service
    service = undefined
    return stopped
  }

  function stop() {
    const stopped = forget()
    stopped?.child.kill('SIGTERM')
    return stopped?.ended
  }

  return {
    forget,
    isRunning: () => Boolean(service),
    objects: () => ({ service: { delete: () => void stop() } }),
    async command([action, ...command]) {
      if (action === 'stop') await stop()
      else if (!service) supervise(command)
    }
  }
}
