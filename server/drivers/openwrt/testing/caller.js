// Calls the controller port as an agent does: TLS under the pinned authority, gzip, form label.
import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { gzipSync } from 'node:zlib'
import { Agent, fetch } from 'undici'
import { program } from '#agent/bundle.js'
import { accessPoint } from './output.js'
import { reportText, requestText } from './requests.js'

function readReply(text) {
  assert.ok(text.endsWith('@end\n'), text)
  const [head, ...sections] = text.slice(0, -'\n@end\n'.length).split('\n@')
  const reply = {}
  for (const [, name, value] of head.matchAll(/^(\S+) ?(.*)$/gm)) {
    reply[name] = value || true
  }
  for (const [heading, ...lines] of sections.map((part) => part.split('\n'))) {
    const [name, token] = heading.split(' ')
    reply[name] = { token, lines }
  }
  return reply
}

export function controllerClient(server) {
  const dispatcher = new Agent({
    connect: { ca: server.services.authority.certificate }
  })
  const call = (path, body) =>
    fetch(server.deviceUrl + path, {
      dispatcher,
      body,
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/x-www-form-urlencoded' }
    })
  async function post(path, body) {
    const response = await call(path, body)
    assert.equal(response.status, 200)
    return readReply(await response.text())
  }
  return { call, post }
}

export async function enrolmentCode(owner, site) {
  const { installLine } = await owner.post(`/sites/${site.id}/enrolment`)
  return /'([\w-]+)'$/.exec(installLine)[1]
}

/** A device with a key of its own. `envelope` holds the fields that it keeps sending. */
export function testDevice(server, clock, serial) {
  const { post } = controllerClient(server)
  const bootedAt = clock.now()
  const envelope = {
    key: randomBytes(32).toString('hex'),
    agent: program().sha256
  }
  const uptimeS = () => (clock.now() - bootedAt) / 1000
  let sequence = 0

  const bodyOf = (reports, fields) =>
    gzipSync(
      requestText({ ...envelope, uptime: uptimeS(), ...fields }, reports)
    )

  function take(sections) {
    clock.advance(10_000)
    sequence += 1
    const clockS = Math.floor(clock.now() / 1000)
    return reportText(sequence, sections, { uptimeS: uptimeS(), clockS })
  }

  return {
    serial,
    envelope,
    take,
    bodyOf,
    deliver: (body) => post('/agent/report', body),
    enrol: (code, sections = accessPoint()) =>
      post('/agent/enrol', bodyOf([take(sections)], { code, serial })),
    report: (sections = accessPoint()) =>
      post('/agent/report', bodyOf([take(sections)]))
  }
}

/** Enrols a device in `site` and adopts it. */
export async function adoptedDevice({ server, clock, owner, site }, sections) {
  const serial = `02:10:${randomBytes(4).toString('hex').match(/../g).join(':')}`
  const device = testDevice(server, clock, serial)
  await device.enrol(await enrolmentCode(owner, site), sections)
  const { id } = await owner.post(`/sites/${site.id}/devices`, { serial })
  return { ...device, id }
}
