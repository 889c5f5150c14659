import { useTranslation } from 'react-i18next'

import { joined, ListRow } from 'components/common'
import { Badge, Card, Text } from 'components/ui'

export function RadiosCard({ radios, style }) {
  const { t } = useTranslation('devices')
  return (
    <Card flush title={t('radios.title')} style={style}>
      {radios.map(({ name, band, channel, widthMhz, up, ssids }) => (
        <ListRow
          key={name}
          after={
            <Badge
              tone={up ? 'success' : 'neutral'}
              label={t(up ? 'radios.on' : 'radios.off')}
            />
          }
        >
          <Text variant="strong">
            {band ? t('parts:band', { band }) : name}
            <Text color="muted">
              {up && channel
                ? `  ${joined(t('radios.channel', { channel }), widthMhz && t('radios.width', { widthMhz }))}`
                : ''}
            </Text>
          </Text>
          <Text variant="small">
            {joined(...ssids.map((ssid) => ssid.name)) ||
              t('radios.noNetworks')}
          </Text>
        </ListRow>
      ))}
    </Card>
  )
}
