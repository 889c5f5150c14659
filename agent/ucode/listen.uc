// Writes to the system log what hostapd leaves out of it: the clients that it refuses or sends
// away, those that say goodbye, and the last counters of each. It ends with status 0 when it
// wants to be started afresh, and with 1 when its agent has gone or been replaced.
const fs = require('fs');
const nl80211 = require('nl80211');
const uloop = require('uloop');
const octets = require('octets');
const services = require('services');

const TOKEN_FILE = ARGV[0];
const TOKEN = ARGV[1];
const AGENT_FOLDER = ARGV[2];

const TURN_MS = 10000;
// A netlink socket that has overflowed stays deaf, and says nothing of it.
const TURNS_PER_RUN = 60;
// The log is a small ring, and anyone in range can be turned away as often as they like.
const REBUFFS_PER_TURN = 40;
// These have hostapd ask its subscribers about each client, and the last answer counts.
const STEERING_DAEMONS = ['usteer', 'dawn'];

// An IEEE 802.11 management frame.
const DISASSOCIATION = 0xa0;
const AUTHENTICATION = 0xb0;
const DEAUTHENTICATION = 0xc0;
const RECEIVER = 4;
const BODY = 24;
// Besides success, WPA3 has statuses that only ask for another round or name a method.
const NO_REFUSAL = [0, 76, 77, 126, 127];

// A client that was sent no more than this only got as far as authenticating.
const JOIN_BYTES = 500;

let status = 1;
let turns = 0;
let rebuffed = {};

// exit() in a callback does not end the loop on 23.05, which then crashes.
function stop(exitStatus) {
  status = exitStatus;
  uloop.end();
}

const isWanted = () =>
  trim(fs.readfile(TOKEN_FILE) ?? '') === TOKEN && fs.access(AGENT_FOLDER);

function say(ifname, mac, text) {
  if (!isWanted()) return stop(1);
  // logd takes the priority from the start of a line, and throws away the date after it.
  const event = `<30>Jan  1 00:00:00 sitewave: Wi-Fi: ${ifname}: STA ${mac} ${text}`;
  services.call('log', 'write', { event });
}

function sayOnce(ifname, mac, text) {
  if (rebuffed[mac + text] || length(rebuffed) >= REBUFFS_PER_TURN) return;
  rebuffed[mac + text] = true;
  say(ifname, mac, text);
}

function noteAnswer(ifname, mac, frame) {
  const word = (n) => octets.wordAt(frame, BODY + 2 * n);
  if (length(frame) < BODY + 6 || index(NO_REFUSAL, word(2)) >= 0) return;
  sayOnce(
    ifname,
    mac,
    `was refused: auth_alg=${word(0)} seq=${word(1)} status=${word(2)}`
  );
}

function noteSentFrame(ifname, frame) {
  if (length(frame) < BODY + 2) return;
  const kind = ord(frame, 0);
  // A frame to everyone comes with a line of hostapd's own.
  if (ord(frame, RECEIVER) & 1) return;
  if (kind == AUTHENTICATION) {
    noteAnswer(ifname, octets.macAt(frame, RECEIVER), frame);
  } else if (kind == DEAUTHENTICATION || kind == DISASSOCIATION) {
    const reason = octets.wordAt(frame, BODY);
    sayOnce(
      ifname,
      octets.macAt(frame, RECEIVER),
      `was sent away: reason=${reason}`
    );
  }
}

function noteRemoval(ifname, mac, counters) {
  if (!(counters?.tx_bytes64 > JOIN_BYTES)) return;
  say(
    ifname,
    mac,
    `was removed: rx=${counters.rx_bytes64} tx=${counters.tx_bytes64}`
  );
}

function noteKernelEvent(event) {
  const message = event.msg;
  if (message.dev == null) return;
  if (event.cmd == nl80211.const.NL80211_CMD_DEL_STATION) {
    noteRemoval(message.dev, message.mac, message.sta_info);
  } else {
    noteSentFrame(message.dev, message.frame ?? '');
  }
}

// Our own networks log goodbyes themselves, and a subscriber hears every probe request too.
function followGoodbyes(ubus, ifname) {
  if (ifname == null || index(ifname, 'sw-') == 0) return;
  if (length(filter(STEERING_DAEMONS, services.isRunning)) > 0) return;
  const subscriber = ubus.subscriber((notice) => {
    if (notice.type == 'deauth')
      say(ifname, notice.data.address, 'said goodbye');
    // Should hostapd be asking, any other answer would refuse the client.
    return 0;
  });
  subscriber.subscribe(`hostapd.${ifname}`);
}

function takeTurn() {
  if (!isWanted()) return stop(1);
  if (++turns > TURNS_PER_RUN) return stop(0);
  rebuffed = {};
  uloop.timer(TURN_MS, takeTurn);
}

uloop.init();
const events = require('ubus').connect();
events.listener('ubus.object.add', (name, object) => {
  if (index(STEERING_DAEMONS, object.path) >= 0) stop(0);
  followGoodbyes(events, services.interfaceOf(object.path));
});
map(services.accessPoints(), (ifname) => followGoodbyes(events, ifname));
nl80211.listener(noteKernelEvent, [
  nl80211.const.NL80211_CMD_FRAME_TX_STATUS,
  nl80211.const.NL80211_CMD_DEL_STATION
]);
uloop.timer(TURN_MS, takeTurn);
uloop.run();
exit(status);
