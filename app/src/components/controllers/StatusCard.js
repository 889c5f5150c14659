import { useTranslation } from 'react-i18next'

import {
  Button,
  Card,
  Facts,
  formatAgo,
  formatDuration,
  NOTHING
} from 'components/ui'
import { Fingerprint } from './Fingerprint'
import { productWords, sinceWords } from './words'

export function StatusCard({ controller, signIn }) {
  const { t } = useTranslation('controllers')
  const { status, since, product, version, lastSyncAt, lagS, fingerprint } =
    controller
  return (
    <Card
      title={t('facts.title')}
      actions={signIn && <Button small variant="outline" {...signIn} />}
    >
      <Facts
        items={[
          { label: t(`status.${status}`), value: sinceWords(t, since) },
          {
            label: t('facts.version'),
            value: version && `${productWords(t, product)} ${version}`
          },
          {
            label: t('facts.lastSync'),
            value: lastSyncAt ? formatAgo(lastSyncAt) : t('never')
          },
          {
            label: t('facts.lag'),
            value: lagS === null ? NOTHING : formatDuration(lagS * 1000)
          },
          product &&
            !fingerprint && {
              label: t('steps.names.certificate'),
              value: t('steps.publiclyTrusted')
            }
        ]}
      />
      {fingerprint && <Fingerprint value={fingerprint} />}
    </Card>
  )
}
