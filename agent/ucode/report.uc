// Prints one report, as docs/maintainers/agent-protocol.md describes it. All of ubus is read in this one
// process, since starting a program for each call would take most of a small router's time.
const fs = require('fs');
const services = require('services');
const shapes = require('shapes');

const ROOT = ARGV[0];
const RAM = ARGV[1];
const SEQUENCE = ARGV[2];
const LAST_LOG_ID = int(ARGV[3]);

const UPTIME = split(fs.readfile(`${ROOT}/proc/uptime`), ' ')[0];
const accessPoints = services.accessPoints();

/** A call that fails leaves its section empty. */
const section = (heading, reply, shape) =>
  `@${heading}\n${reply == null ? '' : sprintf('%J\n', shapes.pick(reply, shape))}`;

const ofEachNetwork = (name, method, shape) =>
  join(
    '',
    map(accessPoints, (ifname) =>
      section(`${name} ${ifname}`, services.callHostapd(ifname, method), shape)
    )
  );

/** Prints a fact only if it differs from the last report's. */
function printFact(name, text) {
  const memory = `${RAM}/facts/${name}`;
  if (fs.readfile(memory) === text) return;
  fs.writefile(memory, text);
  print(text);
}

function printLines(name, lines) {
  const text = rtrim(lines ?? '', '\n');
  printFact(name, `@${name}\n${text}${text ? '\n' : ''}`);
}

const printReply = (name, object, method) =>
  printFact(name, section(name, services.call(object, method), shapes[name]));

function printSamples() {
  print(ofEachNetwork('clients', 'get_clients', shapes.clients));
  print(
    section(
      'devices',
      services.call('network.device', 'status'),
      shapes.devices
    )
  );
  if (fs.access(`${ROOT}/etc/config/poe`)) {
    print(section('poe', services.call('poe', 'info'), shapes.poe));
  }
}

/** From "ip neigh": IPv4 hosts whose MAC is known, without the timers that always change. */
function neighbourLine(line) {
  const words = split(trim(line), ' ');
  if (words[3] != 'lladdr' || index(words[0], ':') >= 0) return '';
  return `${join(' ', slice(words, 0, 5))} ${words[length(words) - 1]}\n`;
}

function readHardware() {
  try {
    return json(fs.readfile(`${ROOT}/etc/board.json`));
  } catch {
    return null;
  }
}

function printFacts() {
  printReply('board', 'system', 'board');
  // The file never changes, and is large on a switch.
  if (!fs.access(`${RAM}/facts/board-json`)) {
    printFact(
      'board-json',
      section('board-json', readHardware(), shapes.hardware)
    );
  }
  const hasWifi = fs.stat(`${ROOT}/etc/config/wireless`)?.size > 0;
  const radios = hasWifi ? services.call('network.wireless', 'status') : {};
  printFact(
    'wireless',
    section('wireless', radios, shapes.wireless) +
      ofEachNetwork('bss', 'get_status', shapes.bss)
  );
  printReply('interfaces', 'network.interface', 'dump');
  printLines('leases', fs.readfile(`${ROOT}/tmp/dhcp.leases`));
  const neighbours = split(fs.readfile(`${RAM}/neighbours`) ?? '', '\n');
  printLines('neighbours', join('', map(neighbours, neighbourLine)));
  printLines('macs', require('bridges')(`${ROOT}/sys/class/net`));
  map(['installed', 'tunnels', 'uci'], (name) =>
    printLines(name, fs.readfile(`${RAM}/${name}`))
  );
}

/** A trial waits for a radio that listens for radar, which only the log tells. */
function noteRadarWait(line) {
  const seconds = split(line.msg, ' cac_time=')[1];
  if (seconds == null) return;
  const until = max(
    int(UPTIME) + int(seconds),
    int(fs.readfile(`${RAM}/radar`) ?? 0)
  );
  fs.writefile(`${RAM}/radar`, `${until}\n`);
}

function printLog() {
  const read = (lines) =>
    services.call('log', 'read', { lines, stream: false })?.log;
  const log = require('syslog')(read, LAST_LOG_ID);
  if (log.lost || length(log.lines) > 0) {
    printf('@log%s\n%J\n', log.lost ? ' lost' : '', { log: log.lines });
  }
  map(log.lines, noteRadarWait);
  fs.writefile(`${RAM}/log-end`, `${log.end}\n`);
}

print(`@report ${SEQUENCE} ${UPTIME} ${time()}\n`);
printSamples();
printFacts();
// Last, so that a client never appears or vanishes before the line that says why.
printLog();
