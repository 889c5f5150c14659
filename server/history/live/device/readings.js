import {
  ByteReader,
  ByteWriter,
  unzigzag,
  zigzag
} from '#server/history/telemetry/format/bytes.js'

// The numbers that change with every report, packed so that two access points fit
// one database page. Their names and count are in the device's other sections.

const COUNT = { encode: Math.round, decode: (code) => code }

const inStepsOf = (perUnit) => ({
  encode: (value) => zigzag(Math.round(value * perUnit)),
  decode: (code) => unzigzag(code) / perUnit
})

const GAUGES = {
  rssiDbm: inStepsOf(1),
  poeW: inStepsOf(100),
  latencyMs: inStepsOf(100),
  lossPct: inStepsOf(100)
}

const codecOf = (field) => GAUGES[field] ?? COUNT

const writer = new ByteWriter()

/** `groups` are `[items, fields]`. A value that is no usable number is stored as null. */
export function packReadings(groups) {
  for (const [items, fields] of groups) {
    for (const field of fields) {
      const { encode } = codecOf(field)
      for (const item of items) {
        const code = item[field] == null ? NaN : encode(item[field])
        writer.varint(code >= 0 && code < 2 ** 63 ? code + 1 : 0)
      }
    }
  }
  return writer.take()
}

/** Fills in the `groups` that were packed, or only the first few of them. */
export function unpackReadings(bytes, groups) {
  const reader = new ByteReader(bytes)
  for (const [items, fields] of groups) {
    for (const field of fields) {
      const { decode } = codecOf(field)
      for (const item of items) {
        const code = reader.varint()
        item[field] = code === 0 ? null : decode(code - 1)
      }
    }
  }
}
