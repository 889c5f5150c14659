import { changingFacts, fixedFacts } from '../openwrt/facts.js'
import { samples, takeLog } from '../openwrt/samples.js'

export const uptimeAt = (device, time) =>
  ((time - device.bootedAt) / 1000).toFixed(2)

/** Takes the reports of one boot, and holds them until they are acknowledged. */
export function createReporter(world, device, originalConfig) {
  let sequence = 0
  let sentFacts = null
  let queue = []

  function newFacts() {
    const facts = changingFacts(world, device)
    const text = sentFacts
      ? facts.filter((fact, index) => fact !== sentFacts[index]).join('')
      : fixedFacts(device, originalConfig) + facts.join('')
    sentFacts = facts
    return text
  }

  return {
    bootId: device.bootId,
    oldest: (count) => queue.slice(0, count).map(({ text }) => text),
    backlog: () => queue.length,
    take(probeHost) {
      const now = world.now()
      const clock = Math.floor((now + device.clockErrorMs) / 1000)
      const text =
        `@report ${++sequence} ${uptimeAt(device, now)} ${clock}\n` +
        newFacts() +
        samples(world, device, probeHost) +
        takeLog(device)
      queue.push({ sequence, text })
    },
    acknowledge(upTo) {
      queue = queue.filter((report) => report.sequence > upTo)
      sequence = Math.max(sequence, upTo)
    },
    refresh() {
      sentFacts = null
    }
  }
}
