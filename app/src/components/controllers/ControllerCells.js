import Server from 'lucide-react-native/icons/server'
import { useTranslation } from 'react-i18next'

import { Identity, joined } from 'components/common'
import { Badge, formatAgo, Row, Stack, Text } from 'components/ui'
import { sinceWords, STATUS_TONES, whereWords } from './words'

export function ControllerBadge({ controller: { status } }) {
  const { t } = useTranslation('controllers')
  return <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
}

export function ControllerName({ controller }) {
  const { t } = useTranslation('controllers')
  return (
    <Identity
      icon={Server}
      tone={STATUS_TONES[controller.status]}
      name={controller.name}
      detail={whereWords(t, controller)}
    />
  )
}

export function ControllerStatus({ controller }) {
  const { t } = useTranslation('controllers')
  return (
    <Stack gap={2}>
      <ControllerBadge controller={controller} />
      <Text variant="small" lines={1}>
        {controller.problem?.message ?? sinceWords(t, controller.since)}
      </Text>
    </Stack>
  )
}

export function ControllerCard({ controller }) {
  const { t } = useTranslation('controllers')
  const { problem, sites, lastSyncAt } = controller
  return (
    <Stack gap={10}>
      <ControllerName controller={controller} />
      {problem && (
        <Text color={STATUS_TONES[controller.status]}>{problem.message}</Text>
      )}
      <Row wrap>
        <ControllerBadge controller={controller} />
        <Text variant="small">
          {joined(
            t('siteCount', { count: sites.length }),
            lastSyncAt && t('synced', { ago: formatAgo(lastSyncAt) })
          )}
        </Text>
      </Row>
    </Stack>
  )
}
