// A report is rebuilt from the few parts known to be free of what people typed or
// devices sent. Whatever is not named here stays behind.

// Engines put values into their messages, so only their own fixed words are kept.
const FIXED_WORDS = new RegExp(
  [
    'Cannot (read|set) propert(ies|y)( of (undefined|null))?',
    'is not (a function|a constructor|an object|iterable|defined)',
    'is (undefined|null)$',
    'Minified React error #\\d{1,3}',
    'Maximum (call stack size|update depth) exceeded',
    'Rendered (more|fewer) hooks',
    'Element type is invalid',
    'Invalid (time value|time zone|array length|URL)'
  ].join('|')
)
const CODE_FILE = /[\w.-]+\.(js|bundle|jsbundle)(?=$|\?)/
const IDENTIFIER = /^[\w$.<>]{1,100}$/

const identifier = (text) => (IDENTIFIER.test(text ?? '') ? text : undefined)

function scrubFrame({ filename = '', function: name, lineno, colno }) {
  const file = CODE_FILE.exec(filename)?.[0]
  if (!file) return []
  return {
    filename: `app:///${file}`,
    function: identifier(name),
    lineno,
    colno
  }
}

const scrubException = ({ type, value = '', stacktrace, mechanism }) => ({
  type: identifier(type) ?? 'Error',
  value: FIXED_WORDS.exec(value)?.[0] ?? '(message withheld)',
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: { frames: (stacktrace?.frames ?? []).flatMap(scrubFrame) }
})

export function scrubEvent({ exception, ...event }) {
  if (!exception?.values) return null
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    sdk: { ...event.sdk, settings: { infer_ip: 'never' } },
    exception: { values: exception.values.map(scrubException) }
  }
}
