// The incidents that a visitor can find in the demo's history.
import { DateTime } from 'luxon'
import { DAY, HOUR, MINUTE, SECOND } from '#rules/time.js'
import { secureWarehouse } from './firewall.js'
import { labelPorts } from './ports.js'
import { addCafeProfiles, addHomeProfiles } from './profiles.js'

// The first fade-out ends in a drop this long after it starts.
const FADE_MS = 68 * SECOND

const deployed = async (api, ssid, changes) => {
  await api.put(`/ssids/${ssid.id}`, changes)
  await api.post(`/ssids/${ssid.id}/deploy`)
}

/**
 * Each incident starts `at` a time, on one `site`, and has every 10 s sample
 * for `lastsMs`. `byOwner` ones go through the API and the wire; `hint` tells
 * the visitor where to look.
 */
export function storyOf({ cafe, warehouse, home }, api, now) {
  const daysAgo = ({ world }, days, hour, minute) =>
    DateTime.fromMillis(now, { zone: world.timezone })
      .minus({ days })
      .set({ hour, minute })
      .startOf('minute')
      .toMillis()

  const lastLunchtime = [0, 1, 2]
    .map((days) => daysAgo(cafe, days, 12, 40))
    .find((at) => at < now - HOUR)

  const readerDrops = (at, hint) => ({
    site: cafe,
    at,
    lastsMs: 30 * MINUTE,
    hint,
    stage: () =>
      cafe.stage.keepDropping(cafe.client('Terrace-Card-Reader'), {
        times: 6,
        everyMs: 4 * MINUTE
      })
  })

  const wanTrouble = (site, incident, at, forMs) => ({
    site,
    at,
    lastsMs: forMs,
    stage: () => site.stage[incident]({ forMs })
  })

  return [
    wanTrouble(home, 'failWan', daysAgo(home, 12, 19, 40), 23 * MINUTE),
    {
      site: warehouse,
      at: daysAgo(warehouse, 9, 11, 2),
      stage: () =>
        warehouse.stage.changeChannel(warehouse.device('Loading bay'), {
          channel: 44
        })
    },
    {
      site: cafe,
      at: daysAgo(cafe, 5, 12, 30),
      byOwner: () =>
        deployed(api, cafe.ssids['Harbour Guest'], { password: 'flat-white-2' })
    },
    {
      site: cafe,
      at: daysAgo(cafe, 4, 10, 0),
      byOwner: () => addCafeProfiles(api, cafe)
    },
    {
      site: home,
      at: daysAgo(home, 4, 18, 0),
      hint: 'Why does Homework-iPad drop every evening?',
      byOwner: () => addHomeProfiles(api, home)
    },
    {
      site: warehouse,
      at: daysAgo(warehouse, 3, 9, 15),
      byOwner: () => labelPorts(api, warehouse)
    },
    {
      site: warehouse,
      at: daysAgo(warehouse, 3, 9, 40),
      byOwner: () => secureWarehouse(api, warehouse)
    },
    {
      site: warehouse,
      at: daysAgo(warehouse, 2, 10, 30),
      hint: 'Why did Forklift-iPad drop two days ago at 10:30?',
      byOwner: () =>
        api.post(`/devices/${warehouse.device('Packing').id}/restart`)
    },
    readerDrops(
      daysAgo(cafe, 1, 14, 10) - FADE_MS,
      'Why did Terrace-Card-Reader drop yesterday at 14:10?'
    ),
    wanTrouble(warehouse, 'degradeWan', now - 0.6 * DAY, 14 * MINUTE),
    {
      ...wanTrouble(cafe, 'failWan', lastLunchtime, 18 * MINUTE),
      hint: 'Why could the till take no payments at lunchtime?'
    },
    readerDrops(now - 110 * MINUTE),
    {
      site: warehouse,
      at: now - 80 * MINUTE,
      stage: () =>
        warehouse.stage.bounce(warehouse.client('Forklift-iPad'), {
          between: ['Loading bay', 'Packing'].map(warehouse.device),
          times: 14
        })
    },
    {
      site: home,
      at: now - 55 * MINUTE,
      hint: 'Why will the new smart plug not join?',
      stage() {
        const plug = home.addClient({
          kind: 'sensor',
          mac: 'fc:f5:c4:5e:21:07',
          ssid: 'Home Things'
        })
        home.stage.tryWrongPassword(plug, { times: 5, everyMs: 3 * MINUTE })
      }
    },
    {
      site: cafe,
      at: now - 38 * MINUTE,
      stage: () => cafe.stage.powerOff(cafe.device('Terrace'))
    }
  ].map((incident) => ({ lastsMs: 2 * MINUTE, ...incident }))
}
