const HOSTAPD_LINE = /^([\d.]+): (?:[\d.]+: )?(.*)/
const LOGREAD_LINE = /^(.{24}) (?:\[\S+\] )?\w+\.\w+ (.*)/

function timedLine(line) {
  const own = HOSTAPD_LINE.exec(line)
  if (own) return { at: Math.round(own[1] * 1000), text: `hostapd: ${own[2]}` }
  const [, date, text] = LOGREAD_LINE.exec(line) ?? []
  return text && { at: Date.parse(`${date} UTC`), text }
}

/** The output of `logread`, or hostapd's own log file, as `readLog` takes it. */
export const timedLines = (text) =>
  text.split('\n').map(timedLine).filter(Boolean)
