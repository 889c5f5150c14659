// Makes hostapd ban the MACs in one file, and lift the bans of those that are only in another.
// With "renew", bans that are in force start again.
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
const isRenewal = ARGV[2] == 'renew';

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
  map(wanted, (mac) => (isRenewal || !isHeld[mac]) && ban(mac, BAN_MS));
});
