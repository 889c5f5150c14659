import Router from 'lucide-react-native/icons/router'
import { useTranslation } from 'react-i18next'

import { api, exportCsv, useDevices } from 'api'
import { AddButton, filterOf, TwoLines, useCan } from 'components/common'
import { brandOf } from 'components/controllers/words'
import {
  DeviceCard,
  DeviceName,
  DeviceStatus,
  uptimeOf,
  whileOnline
} from 'components/devices/DeviceCells'
import { InstallSteps } from 'components/devices/InstallSteps'
import { SerialDialog } from 'components/devices/SerialDialog'
import { awaitsOwner } from 'components/devices/status'
import { useDeviceActions } from 'components/devices/useDeviceActions'
import { WaitingDevice } from 'components/devices/WaitingDevice'
import { Table, useTableState } from 'components/table'
import { Button, Dialog, Empty, Page } from 'components/ui'
import { setParams, useParams, useSite } from 'navigation'
import { useLayout } from 'theme'

const columnsOf = (t) =>
  [
    {
      key: 'name',
      sort: 'name',
      width: 240,
      grow: 3,
      render: (device) => <DeviceName device={device} />
    },
    {
      key: 'status',
      sort: 'status',
      width: 150,
      render: (device) => <DeviceStatus device={device} />
    },
    {
      key: 'address',
      sort: 'ip',
      width: 150,
      render: (device) => <TwoLines top={device.ip} bottom={device.serial} />
    },
    {
      key: 'firmware',
      sort: 'firmware',
      width: 160,
      grow: 2,
      render: (device) => <TwoLines top={device.firmware} />
    },
    {
      key: 'clients',
      sort: 'clientCount',
      descFirst: true,
      width: 90,
      render: (device) => (
        <TwoLines top={whileOnline(device, device.clientCount)} />
      )
    },
    {
      key: 'uptime',
      sort: 'uptimeS',
      width: 100,
      render: (device) => <TwoLines top={uptimeOf(device)} />
    }
  ].map((column) => ({ ...column, title: t(`columns.${column.key}`) }))

export default function Devices() {
  const { t } = useTranslation('devices')
  const { isPhone } = useLayout()
  const site = useSite()
  const { add } = useParams()
  const mayManage = useCan('devices.manage')
  const state = useTableState({ sort: 'name', filters: ['status', 'type'] })
  const devices = useDevices(site.id, state.params)
  const { menuOf, bulkActions, dialog } = useDeviceActions()

  const { installLine } = site.capabilities
  const mayInstall = mayManage && installLine
  const adding = mayManage && add
  const close = () => setParams({ add: undefined })
  const addButton = (label) => (
    <AddButton label={label} onPress={() => setParams({ add: 'line' })} />
  )
  // The table lists the rest, and must keep its room.
  const announced = devices.items.filter(awaitsOwner).slice(0, isPhone ? 1 : 2)

  return (
    <Page
      scroll={false}
      title={t('title')}
      actions={
        mayManage && (
          <>
            <Button
              edits
              variant="outline"
              label={t('serial.title')}
              onPress={() => setParams({ add: 'serial' })}
            />
            {mayInstall && addButton(t('add'))}
          </>
        )
      }
    >
      {!adding &&
        announced.map((device) => (
          <WaitingDevice key={device.id} device={device} />
        ))}
      <Table
        label={t('title')}
        searchLabel={t('search')}
        state={state}
        query={devices}
        filters={[
          filterOf(t, 'status', ['online', 'offline', 'pending']),
          filterOf(t, 'type', ['ap', 'switch', 'router'])
        ]}
        columns={columnsOf(t)}
        card={(device) => <DeviceCard device={device} />}
        rowKey={(device) => device.id}
        rowName={(device) => device.name}
        link={(device) => ({
          to: 'Device',
          params: { siteId: site.id, deviceId: device.id }
        })}
        menu={menuOf}
        bulkActions={bulkActions}
        onExport={() =>
          exportCsv(
            `${site.name} devices`,
            api.devices.csv(site.id, state.params)
          )
        }
        empty={
          <Empty
            icon={Router}
            title={t('empty.title')}
            message={t(mayManage ? 'empty.message' : 'empty.askOwner', {
              context: installLine ? undefined : 'discovered',
              brand: brandOf(t, site.controller)
            })}
            action={mayInstall && addButton(t('empty.action'))}
          />
        }
      />
      {dialog}
      {adding === 'serial' && <SerialDialog siteId={site.id} onClose={close} />}
      {adding && adding !== 'serial' && (
        <Dialog wide title={t('add')} onClose={close}>
          <InstallSteps site={site} onAdopted={close} />
        </Dialog>
      )}
    </Page>
  )
}
