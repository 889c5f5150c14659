// ucode's built-in functions, as far as the agent uses them. Its strings are bytes, so here
// each character stands for one.

const isText = (value) => typeof value === 'string'

function type(value) {
  if (value == null) return null
  return Array.isArray(value) ? 'array' : typeof value
}

const onArray = (work) => (array, argument) =>
  Array.isArray(array) ? work(array, argument) : null

function length(value) {
  if (isText(value) || Array.isArray(value)) return value.length
  return type(value) === 'object' ? Object.keys(value).length : null
}

const CONVERSIONS = {
  '%J': (value) => JSON.stringify(value),
  '%s': String,
  '%02x': (value) => value.toString(16).padStart(2, '0')
}

const sprintf = (format, ...values) =>
  format.replace(/%\w*?[a-zJ]/g, (code) => CONVERSIONS[code](values.shift()))

export const PURE_FUNCTIONS = {
  type,
  length,
  sprintf,
  map: onArray((array, change) => array.map((item) => change(item))),
  filter: onArray((array, isKept) => array.filter((item) => isKept(item))),
  sort: onArray((array) => array.sort()),
  slice: (array, from, to) => array.slice(from, to),
  join: (separator, array) => array?.join(separator) ?? null,
  split: (text, separator) => text?.split(separator) ?? null,
  index: (within, wanted) => within?.indexOf(wanted) ?? null,
  substr: (text, from, count) => text.substr(from, count),
  trim: (text) => text.trim(),
  rtrim: (text, letters) => text.replace(new RegExp(`[${letters}]+$`), ''),
  ord: (text, at) => (at < text.length ? text.charCodeAt(at) : null),
  int: (value) => parseInt(value, 10),
  hex: (text) => parseInt(text, 16),
  max: Math.max,
  json: JSON.parse,
  // Without a flag, ^ and $ match at every line.
  regexp: (source) => new RegExp(source, 'm'),
  match: (text, pattern) => pattern.exec(text)
}

export const UCODE_GLOBALS = [
  ...Object.keys(PURE_FUNCTIONS),
  ...['ARGV', 'exit', 'print', 'printf', 'require', 'time']
]
