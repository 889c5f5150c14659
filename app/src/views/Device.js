import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useDevice } from 'api'
import { joined } from 'components/common'
import { DeviceBadge } from 'components/devices/DeviceCells'
import { DeviceFacts } from 'components/devices/DeviceFacts'
import { PoeCard } from 'components/devices/PoeCard'
import { PortsCard } from 'components/devices/PortsCard'
import { RadiosCard } from 'components/devices/RadiosCard'
import { awaitsOwner, stateOf } from 'components/devices/status'
import { useDeviceActions } from 'components/devices/useDeviceActions'
import { WaitingDevice } from 'components/devices/WaitingDevice'
import { SubjectTimeline } from 'components/timeline'
import {
  formatTime,
  Menu,
  Notice,
  Page,
  QueryState,
  Row,
  Text
} from 'components/ui'
import { navigate, useParams, useSite } from 'navigation'

const EXPLAINED = { reserved: 'info', adopting: 'info', offline: 'error' }

function Notices({ device }) {
  const { t } = useTranslation('devices')
  const { timezone } = useSite()
  const state = stateOf(device)
  return (
    <>
      {awaitsOwner(device) && <WaitingDevice device={device} />}
      {EXPLAINED[state] && (
        <Notice tone={EXPLAINED[state]}>
          {t(`explained.${state}`, {
            time: formatTime(device.lastContactAt, timezone, 'full')
          })}
        </Notice>
      )}
      {device.configFailure && (
        <Notice tone="warning" title={t('configFailure')}>
          {device.configFailure}
        </Notice>
      )}
    </>
  )
}

function Hardware({ device }) {
  const { radios, ports, poeUsedW, poeBudgetW } = device
  if (radios.length + ports.length === 0 && poeUsedW == null) return null
  return (
    <Row wrap gap={12} style={styles.cards}>
      {radios.length > 0 && <RadiosCard radios={radios} style={styles.card} />}
      {poeUsedW != null && (
        <PoeCard usedW={poeUsedW} budgetW={poeBudgetW} style={styles.card} />
      )}
      {ports.length > 0 && (
        <PortsCard
          device={device}
          style={ports.length > 5 ? styles.wideCard : styles.card}
        />
      )}
    </Row>
  )
}

export default function Device() {
  const { t } = useTranslation('devices')
  const { siteId, deviceId } = useParams()
  const query = useDevice(deviceId)
  const { menuOf, dialog } = useDeviceActions({
    onForgotten: () => navigate('Devices', { siteId })
  })
  const device = query.data
  const menu = device ? menuOf(device) : []

  return (
    <Page
      title={device?.name}
      description={
        device && (
          <Row>
            <DeviceBadge device={device} />
            <Text color="muted" style={styles.shrink}>
              {joined(device.type && t(`types.${device.type}`), device.model)}
            </Text>
          </Row>
        )
      }
      actions={
        menu.length > 0 && (
          <Menu
            label={t('common:table.actionsFor', { name: device.name })}
            items={menu}
          />
        )
      }
    >
      <QueryState query={query}>
        {() => (
          <>
            <Notices device={device} />
            <DeviceFacts device={device} />
            {device.status !== 'pending' && (
              <>
                <Hardware device={device} />
                <SubjectTimeline kind="device" siteId={siteId} id={deviceId} />
              </>
            )}
          </>
        )}
      </QueryState>
      {dialog}
    </Page>
  )
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  cards: { alignItems: 'stretch' },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  wideCard: { width: '100%' }
})
