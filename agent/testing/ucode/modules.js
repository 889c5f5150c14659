// ucode's modules fs, ubus, uloop and nl80211, as far as the agent uses them.
import fs from 'node:fs'

const toBytes = (text) => Buffer.from(text).toString('latin1')
export const fromBytes = (bytes) => Buffer.from(bytes, 'latin1').toString()

const converted = (value, convert) =>
  value ? JSON.parse(convert(JSON.stringify(value))) : null

const orNull =
  (work) =>
  (...args) => {
    try {
      return work(...args)
    } catch {
      return null
    }
  }

const FILES = {
  readfile: orNull((file) => fs.readFileSync(file, 'latin1')),
  writefile: orNull((file, text) => fs.writeFileSync(file, text, 'latin1')),
  lsdir: orNull((folder) => fs.readdirSync(folder).sort()),
  stat: orNull((file) => fs.statSync(file)),
  access: (file) => fs.existsSync(file) || null
}

const COMMANDS = {
  NL80211_CMD_DEL_STATION: 20,
  NL80211_CMD_FRAME_TX_STATUS: 60
}

export function createModules({ ubusObjects, radio, time }, process) {
  function on(name, work) {
    const guarded = (...args) => process.guard(() => work(...args))
    radio.on(name, guarded)
    process.signal.addEventListener('abort', () => radio.off(name, guarded))
  }

  const connection = {
    list: () => Object.keys(ubusObjects()),
    call: (object, method, message) =>
      converted(
        ubusObjects()[object]?.[method]?.(converted(message, fromBytes)),
        toBytes
      ),
    listener: (name, work) => on(name, (object) => work(name, object)),
    subscriber: (work) => ({
      // A subscription ends with its object.
      subscribe(path) {
        let isGone = false
        on('ubus.object.remove', (object) => (isGone ||= object.path === path))
        on(path, (notice) => {
          // ucode answers 5 for a callback that returns nothing.
          if (!isGone) notice.answer = work(notice) ?? 5
        })
      }
    })
  }

  return {
    fs: FILES,
    ubus: { connect: () => connection },
    uloop: {
      init() {},
      timer: (ms, work) =>
        time.sleep(ms / 1000).then(() => process.guard(work)),
      run: process.loop,
      end: () => process.endLoop()
    },
    nl80211: {
      const: COMMANDS,
      listener: (work, wanted) =>
        on('nl80211', (name, msg) => {
          const cmd = COMMANDS[name]
          if (wanted.includes(cmd)) work({ cmd, msg })
        })
    }
  }
}
