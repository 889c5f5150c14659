import { useTranslation } from 'react-i18next'

import { joined, ListRow } from 'components/common'
import { Badge, Card, Text } from 'components/ui'

const TONES = {
  on: 'success',
  starting: 'info',
  listening: 'info',
  down: 'error'
}

export function RadiosCard({ radios, style }) {
  const { t } = useTranslation('devices')
  return (
    <Card flush title={t('radios.title')} style={style}>
      {radios.map(({ name, band, channel, widthMhz, up, status, ssids }) => (
        <ListRow
          key={name}
          after={<Badge tone={TONES[status]} label={t(`radios.${status}`)} />}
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
              t([`radios.notes.${status}`, 'radios.noNetworks'])}
          </Text>
        </ListRow>
      ))}
    </Card>
  )
}
