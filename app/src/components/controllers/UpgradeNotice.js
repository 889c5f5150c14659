import { useTranslation } from 'react-i18next'

import { Notice, Text } from 'components/ui'

/** What this server offers, and the controller is too old for. */
export function UpgradeNotice({ controller: { needsUpgradeFor = [] } }) {
  const { t } = useTranslation('controllers')
  if (needsUpgradeFor.length === 0) return null
  return (
    <Notice title={t('upgrade.title')}>
      <Text>{t('upgrade.advice')}</Text>
      {needsUpgradeFor.map((feature) => (
        <Text key={feature}>{t('upgrade.feature', { feature })}</Text>
      ))}
    </Notice>
  )
}
