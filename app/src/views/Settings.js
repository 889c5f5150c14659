import LogOut from 'lucide-react-native/icons/log-out'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import { useServer } from 'api'
import { optionsOf, useAction } from 'components/common'
import { LinkCard } from 'components/settings/LinkCard'
import { PrivateReachCard } from 'components/settings/PrivateReachCard'
import { ProfileCard } from 'components/settings/ProfileCard'
import { SessionsCard } from 'components/settings/SessionsCard'
import { SignUpCard } from 'components/settings/SignUpCard'
import {
  Button,
  Card,
  Facts,
  factsOf,
  Grid,
  Page,
  Row,
  Segmented,
  Stack
} from 'components/ui'
import { appVersion } from 'platform/appVersion'
import {
  useColorMode,
  useOwnedAccounts,
  useServerUrl,
  useSignOut,
  useUser
} from 'store'

function AppearanceCard() {
  const { t } = useTranslation('settings')
  const [mode, setMode] = useColorMode()
  return (
    <Card title={t('appearance.title')}>
      <Segmented
        label={t('appearance.title')}
        options={optionsOf(t, 'appearance', ['system', 'light', 'dark'])}
        value={mode}
        onChange={setMode}
      />
    </Card>
  )
}

function AboutCard() {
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

export default function Settings() {
  const { t } = useTranslation('settings')
  const { isOperator } = useUser()
  const act = useAction()
  const signOut = useSignOut()
  return (
    <Page
      title={t('title')}
      actions={
        <Button
          variant="outline"
          icon={LogOut}
          label={t('signOut')}
          onPress={() => act(signOut)}
        />
      }
    >
      <Grid minWidth={400}>
        <Stack>
          <ProfileCard />
          <AppearanceCard />
          {isOperator && <SignUpCard />}
          {isOperator && <PrivateReachCard />}
        </Stack>
        <Stack>
          <SessionsCard />
          {isOperator && <LinkCard />}
          <AboutCard />
        </Stack>
      </Grid>
    </Page>
  )
}
