import Smartphone from 'lucide-react-native/icons/smartphone'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import { useServer } from 'api'
import { Button, Card, Facts, factsOf, Row } from 'components/ui'
import { appVersion } from 'platform/appVersion'
import { useOwnedAccounts, useServerUrl } from 'store'

export function AboutCard() {
  const { t } = useTranslation('settings')
  const isOwner = useOwnedAccounts().length > 0
  const values = {
    app: appVersion(),
    server: useServer().data?.version,
    address: useServerUrl()
  }
  return (
    <Card title={t('about.title')}>
      <Facts items={factsOf(t, 'about', values)} />
      <Row wrap>
        {isOwner && (
          <Button
            small
            variant="outline"
            icon={Users}
            label={t('about.members')}
            to="Members"
          />
        )}
        <Button
          small
          variant="outline"
          icon={Smartphone}
          label={t('phone:title')}
          to="ConnectPhone"
        />
      </Row>
    </Card>
  )
}
