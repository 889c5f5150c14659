const lanPorts = (count) =>
  Array.from({ length: count }, (_, index) => `lan${index + 1}`)

/**
 * The equipment that can be simulated. `radios` maps a band to its widest
 * channel in MHz, and `prefix` is one of the maker's registered MAC prefixes.
 */
export const HARDWARE = {
  wifi6: {
    model: 'Zyxel NWA50AX Pro',
    boardName: 'zyxel,nwa50ax-pro',
    target: 'mediatek/filogic',
    release: '24.10.8',
    prefix: 'fc:22:f4',
    lan: ['eth0'],
    radios: { 2.4: 40, 5: 160 },
    drawW: 13.5
  },
  wifi6e: {
    model: 'Acer Connect Vero W6m',
    boardName: 'acer,vero-w6m',
    target: 'mediatek/filogic',
    release: '24.10.8',
    prefix: 'c0:98:79',
    lan: lanPorts(3),
    radios: { 2.4: 40, 5: 160, 6: 160 },
    drawW: 18.2
  },
  wifi7: {
    model: 'ASUS ZenWiFi BT8',
    boardName: 'asus,zenwifi-bt8',
    target: 'mediatek/filogic',
    release: '25.12.5',
    prefix: 'fc:34:97',
    lan: lanPorts(3),
    radios: { 2.4: 40, 5: 160, 6: 320 },
    wifi7: true,
    drawW: 23.4
  },
  switch: {
    model: 'Zyxel GS1900-24HP A1',
    boardName: 'zyxel,gs1900-24hp-a1',
    target: 'realtek/rtl838x',
    release: '25.12.5',
    prefix: 'fc:f5:28',
    lan: lanPorts(24),
    radios: {},
    poeBudgetW: 150
  },
  router: {
    model: 'Bananapi BPI-R4',
    boardName: 'bananapi,bpi-r4',
    target: 'mediatek/filogic',
    release: '25.12.5',
    prefix: '02:b4:00',
    lan: lanPorts(4),
    wan: 'wan',
    radios: {}
  },
  wifiRouter: {
    model: 'GL.iNet GL-MT6000',
    boardName: 'glinet,gl-mt6000',
    target: 'mediatek/filogic',
    release: '24.10.8',
    prefix: '94:83:c4',
    lan: lanPorts(5),
    wan: 'eth1',
    radios: { 2.4: 40, 5: 160 }
  }
}
