import { useTranslation } from 'react-i18next'

import { DevicesBehind, Meter } from 'components/common'
import { Row, Stack, Text } from 'components/ui'

/** How far the last deploy of a network has got, and where it has not. */
export function Deployment({
  ssid: { siteId, name, deployState, deployment }
}) {
  const { t } = useTranslation('wifi')
  const { applied, total, devices } = deployment
  const isDraft = deployState === 'draft'

  if (total === 0)
    return (
      <Text color="muted">
        {t(isDraft ? 'uncarried.draft' : 'uncarried.deployed')}
      </Text>
    )
  if (devices.length === 0)
    return <Text color="muted">{t('neverDeployed', { count: total })}</Text>

  const progress = t('applied', { applied, total })
  const carriers = devices.filter(({ state }) => state === 'applied')
  return (
    <Stack gap={8}>
      <Row between wrap>
        <Text variant="strong">{progress}</Text>
        {isDraft && (
          <Text variant="small" color="warning">
            {t('editsWaiting')}
          </Text>
        )}
      </Row>
      <Meter
        label={t('progressOf', { name })}
        text={progress}
        value={applied}
        max={total}
        tone={isDraft ? 'neutral' : 'success'}
      />
      {applied > 0 && (
        <Text variant="small" lines={2}>
          {t('carriedBy', {
            names: carriers.map((device) => device.name).join(', ')
          })}
        </Text>
      )}
      <DevicesBehind siteId={siteId} devices={devices} />
    </Stack>
  )
}
