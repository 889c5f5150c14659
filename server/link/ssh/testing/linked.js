import { startLinked } from '#server/link/backend/testing/linked.js'

/** A backend and its linked controller, with ways to manage that one's keys. */
export async function startWithKeys(t, options) {
  const linked = await startLinked(t, options)
  const { owner, controller, sync } = linked
  const keysPath = `/controllers/${controller.id}/ssh-keys`
  const readConsole = () =>
    owner.get(`/controllers/${controller.id}/ssh-console`)
  return {
    ...linked,
    keysPath,
    readConsole,
    /** Resolves once the console has it, with the key and the console's `port`. */
    async addKey(publicKey, label) {
      const key = await owner.post(keysPath, { publicKey, label })
      await sync()
      return { ...key, port: (await readConsole()).port }
    },
    async removeKey({ id }) {
      await owner.delete(`/ssh-keys/${id}`)
      await sync()
    }
  }
}
