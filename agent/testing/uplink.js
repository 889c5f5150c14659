import fs from 'node:fs'
import { download, readFetchArguments, UNREACHABLE } from './download.js'

const TIMED_OUT = {
  code: 4,
  stderr: 'Connection error: Connection timed out\n'
}

/** The programs that use the network. `requests` gets each one that went out. */
export function uplinkPrograms({ faults, requests, time, wifi }) {
  const isCutOff = () =>
    faults.uplink === 'down' ||
    wifi.networks().some(({ ssid }) => ssid === faults.cutOffBySsid)

  return {
    async 'uclient-fetch'(args, caller) {
      const { url, body, O: output, T: silenceS } = readFetchArguments(args)
      if (isCutOff()) return UNREACHABLE
      if (faults.uplink === 'stalled') {
        await time.sleep(Number(silenceS), caller)
        return TIMED_OUT
      }
      const { pathname } = new URL(url)
      requests.push({ path: pathname, body })
      const result = await download(args)
      if (result.code === 0 && faults.rewriteAnswer) {
        const answer = fs.readFileSync(output, 'utf8')
        fs.writeFileSync(output, faults.rewriteAnswer(pathname, answer))
      }
      return result
    },

    // Nothing is sent.
    ping(args) {
      const host = args.at(-1)
      const summary =
        isCutOff() || faults.uplink === 'stalled' || host === faults.silentHost
          ? '0 packets received, 100% packet loss'
          : '3 packets received, 0% packet loss\nround-trip min/avg/max = 11.204/12.000/12.871 ms'
      return {
        stdout: `PING ${host} (${host}): 56 data bytes\n\n--- ${host} ping statistics ---\n3 packets transmitted, ${summary}\n`
      }
    }
  }
}
