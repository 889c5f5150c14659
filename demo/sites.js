// The demo's three sites: what is installed there, and who turns up.
export const SITES = {
  cafe: {
    site: {
      name: 'Harbour Café (simulated)',
      timezone: 'Europe/London',
      country: 'GB'
    },
    ssids: [
      { name: 'Harbour Staff', security: 'wpa2', bands: ['2.4', '5'] },
      {
        name: 'Harbour Guest',
        security: 'wpa2wpa3',
        bands: ['2.4', '5'],
        vlanId: 20
      }
    ],
    world: {
      seed: 11,
      rhythm: 'shop',
      wan: { address: '203.0.113.58', latencyMs: 17 },
      devices: [
        { kind: 'wifiRouter', name: 'Back office' },
        { kind: 'wifi6', name: 'Counter' },
        { kind: 'wifi6', name: 'Terrace' }
      ],
      clients: [
        { kind: 'till', near: 'Counter', ssid: 'Harbour Staff' },
        { kind: 'cardReader', near: 'Counter', ssid: 'Harbour Staff' },
        {
          kind: 'cardReader',
          hostname: 'Terrace-Card-Reader',
          near: 'Terrace',
          ssid: 'Harbour Staff'
        },
        {
          kind: 'tablet',
          hostname: 'Kitchen-iPad',
          near: 'Back office',
          ssid: 'Harbour Staff'
        },
        { kind: 'speaker', near: 'Counter', ssid: 'Harbour Staff' },
        { kind: 'phone', count: 2, ssid: 'Harbour Staff' },
        { kind: 'guest', count: 14, ssid: 'Harbour Guest' },
        { kind: 'printer', hostname: 'Receipt-Printer' }
      ]
    }
  },

  warehouse: {
    site: {
      name: 'Northgate Warehouse (simulated)',
      timezone: 'Europe/Amsterdam',
      country: 'NL'
    },
    ssids: [
      { name: 'Northgate', security: 'wpa3', bands: ['5', '6'] },
      { name: 'Northgate Scanners', security: 'wpa2', bands: ['2.4', '5'] }
    ],
    world: {
      seed: 22,
      rhythm: 'depot',
      wan: { address: '198.51.100.14', latencyMs: 6 },
      // The three access points, eight cameras and two desk phones draw 140 W.
      devices: [
        { kind: 'router', name: 'Gateway' },
        { kind: 'switch', name: 'Rack switch' },
        { kind: 'wifi7', name: 'Office' },
        { kind: 'wifi6e', name: 'Packing' },
        { kind: 'wifi6', name: 'Loading bay' }
      ],
      clients: [
        { kind: 'scanner', count: 4, ssid: 'Northgate Scanners' },
        {
          kind: 'tablet',
          hostname: 'Forklift-iPad',
          near: 'Packing',
          ssid: 'Northgate'
        },
        { kind: 'laptop', count: 4, near: 'Office', ssid: 'Northgate' },
        { kind: 'phone', count: 5, ssid: 'Northgate' },
        { kind: 'camera', count: 8 },
        { kind: 'deskPhone', count: 2, drawW: 4.05 },
        { kind: 'desktop' },
        { kind: 'printer', hostname: 'Label-Printer' },
        { kind: 'nas' }
      ]
    }
  },

  home: {
    site: {
      name: 'Home (simulated)',
      timezone: 'Europe/London',
      country: 'GB'
    },
    ssids: [
      { name: 'Home', security: 'wpa3', bands: ['2.4', '5', '6'] },
      { name: 'Home Things', security: 'wpa2', bands: ['2.4'] }
    ],
    world: {
      seed: 33,
      rhythm: 'home',
      wan: { address: '192.0.2.177', latencyMs: 11 },
      devices: [
        { kind: 'wifiRouter', name: 'Hallway' },
        { kind: 'wifi7', name: 'Upstairs' }
      ],
      clients: [
        { kind: 'phone', count: 3, ssid: 'Home' },
        { kind: 'laptop', ssid: 'Home' },
        {
          kind: 'tablet',
          hostname: 'Homework-iPad',
          near: 'Upstairs',
          ssid: 'Home'
        },
        { kind: 'tv', near: 'Hallway', ssid: 'Home' },
        { kind: 'speaker', ssid: 'Home' },
        { kind: 'sensor', count: 2, ssid: 'Home Things' },
        { kind: 'nas' }
      ]
    }
  }
}
