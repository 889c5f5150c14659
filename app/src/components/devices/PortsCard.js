import EthernetPort from 'lucide-react-native/icons/ethernet-port'
import Globe from 'lucide-react-native/icons/globe'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { joined } from 'components/common'
import { Card, Icon, Row, Text } from 'components/ui'
import { makeStyles, radius, useLayout } from 'theme'
import { watts } from './PoeCard'

function linkWords(t, { up, speedMbps }) {
  if (!up) return t('ports.noLink')
  if (!speedMbps) return t('ports.linked')
  return speedMbps >= 1000
    ? t('ports.gigabits', { speed: speedMbps / 1000 })
    : t('ports.megabits', { speed: speedMbps })
}

function Port({ port }) {
  const { t } = useTranslation('devices')
  const styles = useStyles()
  const { isPhone } = useLayout()
  const isWan = port.role === 'wan'
  const more = joined(
    isWan
      ? t('ports.wan')
      : port.vlanIds.length > 0 &&
          t('ports.vlans', { ids: port.vlanIds.join(', ') }),
    port.poeW > 0 && t('poe.watts', { watts: watts(port.poeW) })
  )
  return (
    <View
      role="listitem"
      style={[
        styles.port,
        { width: isPhone ? 105 : 85 },
        !port.up && styles.idle
      ]}
    >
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
      <Text variant="small">{linkWords(t, port)}</Text>
      {more ? <Text variant="small">{more}</Text> : null}
    </View>
  )
}

export function PortsCard({ ports, style }) {
  const { t } = useTranslation('devices')
  const styles = useStyles()
  const linked = ports.filter(({ up }) => up).length
  return (
    <Card
      title={t('ports.title')}
      actions={
        <Text variant="small">
          {t('ports.summary', { linked, total: ports.length })}
        </Text>
      }
      style={style}
    >
      <View role="list" aria-label={t('ports.title')} style={styles.ports}>
        {ports.map((port) => (
          <Port key={port.name} port={port} />
        ))}
      </View>
    </Card>
  )
}

const useStyles = makeStyles((colors) => ({
  ports: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  port: {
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
