// Makes hostapd ban the MACs in one file, and lift the bans of those that are only in another.
// With "renew", bans that are in force start again. With "kick", they are lifted, and those
// clients are only disconnected.
const fs = require('fs');
const services = require('services');

// Older hostapd overflows above 35 minutes.
const BAN_MS = 1800000;

const macsIn = (file) => filter(split(fs.readfile(file) ?? '', '\n'), length);

function setOf(macs) {
  const set = {};
  map(macs, (mac) => (set[mac] = true));
  return set;
}

const wanted = macsIn(ARGV[0]);
const isWanted = setOf(wanted);
const lifted = filter(macsIn(ARGV[1]), (mac) => !isWanted[mac]);
const MODE = ARGV[2];

map(services.accessPoints(), (ifname) => {
  const ban = (addr, ban_time) =>
    services.callHostapd(ifname, 'del_client', {
      addr,
      reason: 1,
      deauth: true,
      ban_time
    });
  const isHeld = setOf(
    services.callHostapd(ifname, 'list_bans')?.clients ?? []
  );
  map(lifted, (mac) => isHeld[mac] && ban(mac, 0));
  if (MODE == 'kick') {
    const present = services.callHostapd(ifname, 'get_clients')?.clients;
    map(wanted, (mac) => (isHeld[mac] || present?.[mac]) && ban(mac, 0));
  } else {
    map(wanted, (mac) => (MODE == 'renew' || !isHeld[mac]) && ban(mac, BAN_MS));
  }
});
