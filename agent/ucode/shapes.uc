// What leaves the device of each ubus reply: only the members named here, so no secret can.
// `true` keeps a value as it is, and `'*'` stands for every name. A list has its items' shape.

const only = (...names) => {
  const shape = {};
  map(names, (name) => (shape[name] = true));
  return shape;
};

function pick(value, shape) {
  if (shape === true) return value;
  if (type(value) == 'array') return map(value, (item) => pick(item, shape));
  if (type(value) != 'object') return null;
  const kept = {};
  const each = shape['*'];
  for (let name in each ? value : shape) {
    if (value[name] != null)
      kept[name] = pick(value[name], each ?? shape[name]);
  }
  return kept;
}

const address = only('address', 'mask');

return {
  pick,
  board: {
    ...only('hostname', 'model', 'board_name'),
    release: only('distribution', 'version')
  },
  hardware: {
    network: { '*': only('ports', 'device') },
    switch: { '*': { ports: only('device') } },
    wlan: { '*': { info: { bands: { '*': only('ht', 'vht', 'he', 'eht') } } } },
    poe: {}
  },
  wireless: {
    '*': {
      ...only('up', 'disabled', 'autostart'),
      config: only('band', 'hwmode', 'channel', 'htmode'),
      interfaces: { ...only('section', 'ifname'), config: only('mode', 'ssid') }
    }
  },
  bss: only('status', 'ssid', 'freq', 'channel'),
  interfaces: {
    interface: {
      ...only('interface', 'up', 'proto', 'device', 'l3_device', 'metric'),
      'ipv4-address': address,
      route: only('target', 'mask', 'nexthop'),
      'dns-server': true
    }
  },
  clients: {
    freq: true,
    clients: { '*': only('authorized', 'signal', 'bytes') }
  },
  devices: {
    '*': {
      ...only('carrier', 'speed', 'macaddr', 'bridge-members'),
      'bridge-vlans': only('id', 'ports'),
      statistics: only('rx_bytes', 'tx_bytes')
    }
  },
  poe: {
    ...only('budget', 'consumption'),
    ports: { '*': only('status', 'consumption') }
  }
};
