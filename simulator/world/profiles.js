const ALL_BANDS = ['6', '5', '2.4']
const DUAL_BAND = ['5', '2.4']
const LOW_BAND = ['2.4']

/**
 * Kinds of client.
 *
 * products  [host name, maker's MAC prefix]; no prefix means a private MAC
 * presence  'resident' comes and goes daily, 'visitor' drops in, 'fixed' stays
 * bands     in order of preference; none means wired
 * traffic   download in kbit/s at rest and in use, the share of the site's
 *           busiest hour spent in use, and upload as a multiple of download
 */
export const PROFILES = {
  phone: {
    products: [['iPhone'], ['Pixel-9'], ['Galaxy-S25'], ['Galaxy-A56']],
    presence: 'resident',
    roams: true,
    bands: ALL_BANDS,
    traffic: { restKbps: 2, useKbps: 900, inUse: 0.3, upload: 0.08 }
  },
  guest: {
    products: [['iPhone'], ['Pixel-8a'], ['Galaxy-S24'], [null]],
    presence: 'visitor',
    roams: true,
    bands: DUAL_BAND,
    traffic: { restKbps: 4, useKbps: 1500, inUse: 0.55, upload: 0.07 }
  },
  laptop: {
    products: [
      ['MacBook-Air', '3c:22:fb'],
      ['ThinkPad-T14', 'a4:c3:f0'],
      ['Latitude-7450', 'fc:b3:bc']
    ],
    presence: 'resident',
    roams: true,
    bands: ALL_BANDS,
    traffic: { restKbps: 25, useKbps: 1700, inUse: 0.5, upload: 0.2 }
  },
  tablet: {
    products: [['iPad', '8c:85:90']],
    presence: 'fixed',
    bands: DUAL_BAND,
    traffic: { restKbps: 3, useKbps: 2500, inUse: 0.2, upload: 0.05 }
  },
  scanner: {
    products: [['Scanner-TC52', '94:fb:29']],
    presence: 'resident',
    roams: true,
    bands: DUAL_BAND,
    traffic: { restKbps: 1, useKbps: 90, inUse: 0.7, upload: 0.6 }
  },
  till: {
    products: [['Till', '44:59:25']],
    presence: 'fixed',
    bands: DUAL_BAND,
    traffic: { restKbps: 3, useKbps: 140, inUse: 0.6, upload: 0.7 }
  },
  cardReader: {
    products: [['Card-Reader', 'a4:60:11']],
    presence: 'fixed',
    bands: LOW_BAND,
    traffic: { restKbps: 0.4, useKbps: 20, inUse: 0.5, upload: 1 }
  },
  tv: {
    products: [['Roku-Ultra', 'd8:31:34']],
    presence: 'fixed',
    bands: DUAL_BAND,
    traffic: { restKbps: 1, useKbps: 7500, inUse: 0.5, upload: 0.01 }
  },
  speaker: {
    products: [['Sonos-Era', '48:a6:b8']],
    presence: 'fixed',
    bands: DUAL_BAND,
    traffic: { restKbps: 2, useKbps: 330, inUse: 0.8, upload: 0.03 }
  },
  sensor: {
    products: [
      ['Thermostat', '44:61:32'],
      ['Smart-Plug', 'fc:f5:c4']
    ],
    presence: 'fixed',
    bands: LOW_BAND,
    traffic: { restKbps: 0.2, useKbps: 4, inUse: 0.1, upload: 1.5 }
  },
  camera: {
    products: [['Camera', 'b8:a4:4f']],
    presence: 'fixed',
    bands: [],
    drawW: 9.6,
    traffic: { restKbps: 3, useKbps: 25, inUse: 0.4, upload: 35 }
  },
  deskPhone: {
    products: [['Desk-Phone', 'c4:fc:22']],
    presence: 'fixed',
    bands: [],
    drawW: 4.1,
    traffic: { restKbps: 0.5, useKbps: 85, inUse: 0.2, upload: 1 }
  },
  desktop: {
    products: [['OptiPlex', 'd4:81:d7']],
    presence: 'resident',
    bands: [],
    traffic: { restKbps: 30, useKbps: 1500, inUse: 0.45, upload: 0.15 }
  },
  printer: {
    products: [['Printer', '30:05:5c']],
    presence: 'fixed',
    bands: [],
    traffic: { restKbps: 0.3, useKbps: 300, inUse: 0.05, upload: 0.05 }
  },
  nas: {
    products: [['DiskStation', '90:09:d0']],
    presence: 'fixed',
    bands: [],
    traffic: { restKbps: 8, useKbps: 250, inUse: 0.15, upload: 14 }
  }
}

/**
 * A site's day in local hours. `stays` are the times at which residents are
 * there, and `busy` is how much is going on in each hour, from 0 to 9.
 */
export const RHYTHMS = {
  office: {
    stays: [[8.25, 17.5]],
    weekendStays: [],
    busy: '000000136999799875210000'
  },
  shop: {
    stays: [[7, 18.5]],
    weekendStays: [[8, 17]],
    busy: '000000158876998765310000'
  },
  depot: {
    stays: [[5.5, 21]],
    weekendStays: [[7, 14]],
    busy: '000003789998899876543100'
  },
  nonStop: {
    stays: [[0, 24]],
    weekendStays: [[0, 24]],
    busy: '6'.repeat(24)
  },
  home: {
    stays: [
      [0, 8.25],
      [17.75, 24]
    ],
    weekendStays: [
      [0, 11],
      [15, 24]
    ],
    busy: '100000253222332234789962'
  }
}
