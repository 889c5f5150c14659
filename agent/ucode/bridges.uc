// Which hosts have a bridge port to themselves.
const fs = require('fs');
const octets = require('octets');

// The kernel's struct __fdb_entry.
const ENTRY_BYTES = 16;
const PORT_LOW = 6;
const IS_LOCAL = 7;
const PORT_HIGH = 12;

function soleMacsOf(bridge) {
  const table = fs.readfile(`${bridge}/brforward`) ?? '';
  const entries = {};
  const shared = {};
  for (let at = 0; at + ENTRY_BYTES <= length(table); at += ENTRY_BYTES) {
    const port = ord(table, at + PORT_LOW) | (ord(table, at + PORT_HIGH) << 8);
    if (shared[port] || ord(table, at + IS_LOCAL)) continue;
    // A host has an entry for each of its VLANs.
    entries[port] ??= at;
    shared[port] = substr(table, at, 6) !== substr(table, entries[port], 6);
  }
  return map(fs.lsdir(`${bridge}/brif`) ?? [], (name) => {
    const port = hex(trim(fs.readfile(`${bridge}/brif/${name}/port_no`) ?? ''));
    if (entries[port] == null || shared[port]) return '';
    return `${name} ${octets.macAt(table, entries[port])}\n`;
  });
}

/** A line "PORT MAC" for each. `folder` is /sys/class/net. */
return (folder) =>
  join(
    '',
    map(fs.lsdir(folder) ?? [], (name) =>
      join('', soleMacsOf(`${folder}/${name}`))
    )
  );
