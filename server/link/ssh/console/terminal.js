// A session's input and output. A terminal has `columns` only if the caller asked for one.
import { createInterface } from 'node:readline'
import { MINUTE } from '#rules/time.js'
import { COMMAND_NAMES, runCommand } from './commands.js'

const IDLE_LIMIT_MS = 30 * MINUTE
const LONGEST_LINE_BYTES = 4096
const WAYS_OUT = ['exit', 'quit', 'logout']

export function writerFor({ channel, columns }) {
  const lines = (text) => `${text}\n`.replaceAll('\n', columns ? '\r\n' : '\n')
  const writeTo = (stream) => (text) =>
    new Promise((done) =>
      channel.writable ? stream.write(lines(text), done) : done()
    )
  return {
    print: writeTo(channel),
    error: writeTo(columns ? channel : channel.stderr)
  }
}

export function finish({ channel }, status) {
  if (!channel.writable) return
  channel.exit(status)
  channel.end()
}

/** Closes the channel, not the connection, or the caller's ssh may never show why. */
export function cutOff(terminal, reason) {
  writerFor(terminal).error(`\n${reason}`)
  finish(terminal, 1)
}

/** Resolves with the command's exit status. */
export async function runOne(terminal, line) {
  const { print, error } = writerFor(terminal)
  const { status, text } = await runCommand(terminal, line)
  await (status === 0 ? print(text) : error(text))
  return status
}

function completer(typed) {
  return [COMMAND_NAMES.filter((name) => name.startsWith(typed)), typed]
}

/** readline would keep a line of any length. */
function limitLines({ channel }, stop) {
  let length = 0
  channel.on('data', (bytes) => {
    const end = Math.max(bytes.lastIndexOf('\n'), bytes.lastIndexOf('\r'))
    length = end === -1 ? length + bytes.length : bytes.length - end
    if (length > LONGEST_LINE_BYTES) stop('That line is too long.')
  })
}

function openPrompt({ channel, columns }) {
  channel.columns = columns
  const prompt = createInterface({
    input: channel,
    output: columns ? channel : undefined,
    terminal: Boolean(columns),
    prompt: 'sitewave> ',
    completer
  })
  prompt.on('SIGINT', () => {
    prompt.write(null, { ctrl: true, name: 'e' })
    prompt.write(null, { ctrl: true, name: 'u' })
  })
  // Unheard, Ctrl+Z would make readline suspend the server itself.
  prompt.on('SIGTSTP', () => {})
  channel.once('close', () => prompt.close())
  return prompt
}

/** Takes commands until the caller leaves. Resolves with the last one's status. */
export async function runPrompt(terminal) {
  const { print } = writerFor(terminal)
  const prompt = openPrompt(terminal)
  function stop(reason) {
    cutOff(terminal, reason)
    prompt.close()
  }
  limitLines(terminal, stop)
  const lines = prompt[Symbol.asyncIterator]()
  const idle = setTimeout(
    () => stop('Closed after 30 minutes without a command.'),
    IDLE_LIMIT_MS
  ).unref()

  let isOpen = true
  prompt.once('close', () => (isOpen = false))
  const ask = () => isOpen && terminal.columns && prompt.prompt()

  if (terminal.columns) print('Sitewave console. "help" lists the commands.')
  ask()
  let status = 0
  for await (const line of lines) {
    idle.refresh()
    if (!terminal.channel.writable || WAYS_OUT.includes(line.trim())) break
    if (line.trim()) status = await runOne(terminal, line)
    ask()
  }
  clearTimeout(idle)
  prompt.close()
  return terminal.columns ? 0 : status
}
