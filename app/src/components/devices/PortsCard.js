import EthernetPort from 'lucide-react-native/icons/ethernet-port'
import Globe from 'lucide-react-native/icons/globe'
import Tag from 'lucide-react-native/icons/tag'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useCan } from 'components/common'
import { ColorLabel } from 'components/ports/ColorLabel'
import { LabelsDialog } from 'components/ports/LabelsDialog'
import { PortDialog } from 'components/ports/PortDialog'
import { Button, Card, Icon, Row, Text, Touchable } from 'components/ui'
import { useOnline } from 'store'
import { makeStyles, radius, useLayout } from 'theme'
import { watts } from './PoeCard'

function linkWords(t, { up, speedMbps }) {
  if (!up) return t('ports.noLink')
  if (!speedMbps) return t('ports.linked')
  return speedMbps >= 1000
    ? t('ports.gigabits', { speed: speedMbps / 1000 })
    : t('ports.megabits', { speed: speedMbps })
}

function Port({ port, onEdit }) {
  const { t } = useTranslation('devices')
  const styles = useStyles()
  const { isPhone } = useLayout()
  const isWan = port.role === 'wan'
  const lines = [
    linkWords(t, port),
    isWan
      ? t('ports.wan')
      : port.vlanIds.length > 0 &&
        t('ports.vlans', { ids: port.vlanIds.join(', ') }),
    port.poeW > 0 && t('poe.watts', { watts: watts(port.poeW) })
  ].filter(Boolean)
  const Tile = onEdit ? Touchable : View
  return (
    <View role="listitem" style={{ width: isPhone ? 105 : 92 }}>
      <Tile onPress={onEdit} style={[styles.port, !port.up && styles.idle]}>
        <Row gap={6}>
          <Icon
            as={isWan ? Globe : EthernetPort}
            size={16}
            color={port.up ? 'successMark' : 'neutralMark'}
          />
          <Text variant="strong" color={port.up ? 'heading' : 'muted'}>
            {port.name}
          </Text>
        </Row>
        {lines.map((line) => (
          <Text key={line} variant="small">
            {line}
          </Text>
        ))}
        {port.colorLabel && <ColorLabel label={port.colorLabel} />}
      </Tile>
    </View>
  )
}

export function PortsCard({ device, style }) {
  const { t } = useTranslation('devices')
  const styles = useStyles()
  const mayEdit = useCan('ports.edit')
  const isOnline = useOnline()
  const [editedName, setEditedName] = useState(null)
  const [showsLabels, setShowsLabels] = useState(false)
  const { ports } = device
  const edited = ports.find(({ name }) => name === editedName)
  const linked = ports.filter(({ up }) => up).length
  return (
    <Card
      title={t('ports.title')}
      actions={
        <>
          <Text variant="small">
            {t('ports.summary', { linked, total: ports.length })}
          </Text>
          {mayEdit && (
            <Button
              edits
              small
              variant="outline"
              icon={Tag}
              label={t('ports:labels.open')}
              onPress={() => setShowsLabels(true)}
            />
          )}
        </>
      }
      style={style}
    >
      <View role="list" aria-label={t('ports.title')} style={styles.ports}>
        {ports.map((port) => (
          <Port
            key={port.name}
            port={port}
            onEdit={
              mayEdit && isOnline ? () => setEditedName(port.name) : undefined
            }
          />
        ))}
      </View>
      {edited && (
        <PortDialog
          device={device}
          port={edited}
          onClose={() => setEditedName(null)}
        />
      )}
      {showsLabels && (
        <LabelsDialog
          siteId={device.siteId}
          onClose={() => setShowsLabels(false)}
        />
      )}
    </Card>
  )
}

const useStyles = makeStyles((colors) => ({
  ports: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  port: {
    flexGrow: 1,
    gap: 2,
    padding: 8,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.inset
  },
  idle: {
    borderStyle: 'dashed',
    borderColor: colors.control,
    backgroundColor: 'transparent'
  }
}))
