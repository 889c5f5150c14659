import { DateTime } from 'luxon'
import prettyBytes from 'pretty-bytes'
import prettyMilliseconds from 'pretty-ms'

import { i18n } from 'i18n'

/** Stands for a value that is not known. */
export const NOTHING = '–'

const TIME_STYLES = {
  time: 'HH:mm',
  seconds: 'HH:mm:ss',
  date: 'd LLL',
  dateTime: 'd LLL, HH:mm',
  zoned: 'd LLL, HH:mm ZZZZ',
  full: 'd LLL yyyy, HH:mm:ss ZZZZ'
}

const orUnknown =
  (format) =>
  (value, ...rest) =>
    value == null || Number.isNaN(value) ? NOTHING : format(value, ...rest)

const inZone = (at, zone) =>
  DateTime.fromJSDate(new Date(at), { zone, locale: i18n.language })

export const formatBytes = orUnknown((bytes) => prettyBytes(Math.round(bytes)))

export const formatRate = orUnknown(
  (bitsPerS) =>
    `${prettyBytes(Math.round(bitsPerS), { bits: true }).replace(/ b$/, ' bit')}/s`
)

export const formatDuration = orUnknown((ms) =>
  ms < 1000
    ? '0s'
    : prettyMilliseconds(ms, {
        unitCount: 2,
        secondsDecimalDigits: 0,
        hideYear: true
      })
)

/** `at` is ISO text or milliseconds. With no `zone`, the device's own is used. */
export const formatTime = orUnknown((at, zone, style = 'dateTime') =>
  inZone(at, zone).toFormat(TIME_STYLES[style])
)

export const formatAgo = orUnknown((at) => {
  const elapsed = Date.now() - new Date(at)
  if (elapsed < 60_000) return i18n.t('time.justNow')
  return i18n.t('time.ago', {
    duration: prettyMilliseconds(elapsed, { compact: true, hideYear: true })
  })
})

/** The short name that a zone has at a moment, such as "EST" or "GMT+1". */
export const zoneName = (zone, at = Date.now()) =>
  inZone(at, zone).toFormat('ZZZZ')
