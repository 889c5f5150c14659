import { useTranslation } from 'react-i18next'

import { useDevices, useEnrolment } from 'api'
import { CopyBlock, Disclosure, Step } from 'components/common'
import {
  formatTime,
  QueryState,
  Row,
  Spinner,
  Stack,
  Text
} from 'components/ui'
import { awaitsOwner } from './status'
import { WaitingDevice } from './WaitingDevice'

const BECOME_DHCP_CLIENT = [
  'uci set network.lan.proto=dhcp',
  'uci -q delete network.lan.ipaddr',
  'uci -q delete network.lan.netmask',
  'uci set dhcp.lan.ignore=1',
  'uci set dhcp.lan.dhcpv6=disabled',
  'uci set dhcp.lan.ra=disabled',
  'uci commit',
  'reboot'
].join('; ')

const ARRIVAL_POLL_MS = 2000

function Arrivals({ siteId, onAdopted }) {
  const { t } = useTranslation('devices')
  const { items } = useDevices(
    siteId,
    { sort: 'status' },
    { refetchInterval: ARRIVAL_POLL_MS }
  )
  const waiting = items.filter(awaitsOwner)
  if (waiting.length === 0) {
    return (
      <Row>
        <Spinner />
        <Text color="muted">{t('install.listening')}</Text>
      </Row>
    )
  }
  return waiting.map((device) => (
    <WaitingDevice
      key={device.id}
      device={device}
      onAdopted={waiting.length === 1 ? onAdopted : undefined}
    />
  ))
}

export function InstallSteps({ site, onAdopted }) {
  const { t } = useTranslation('devices')
  const enrolment = useEnrolment(site.id)
  return (
    <Stack gap={16}>
      <Step number={1} title={t('install.connect')}>
        <Text>{t('install.connectHelp')}</Text>
        <Disclosure label={t('install.fresh')}>
          <Text>{t('install.freshHelp')}</Text>
          <CopyBlock text={BECOME_DHCP_CLIENT} name={t('install.dhcpLine')} />
          <Text>{t('install.freshAfter')}</Text>
        </Disclosure>
      </Step>
      <Step number={2} title={t('install.paste')}>
        <QueryState query={enrolment}>
          {({ installLine, expiresAt }) => (
            <>
              <CopyBlock text={installLine} name={t('install.line')} />
              <Text variant="small">
                {t('install.expires', {
                  site: site.name,
                  time: formatTime(expiresAt, site.timezone, 'zoned')
                })}
              </Text>
            </>
          )}
        </QueryState>
      </Step>
      <Step number={3} title={t('install.adopt')}>
        <Stack gap={8} aria-live="polite">
          <Arrivals siteId={site.id} onAdopted={onAdopted} />
        </Stack>
      </Step>
    </Stack>
  )
}
