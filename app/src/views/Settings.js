import LogOut from 'lucide-react-native/icons/log-out'
import { useTranslation } from 'react-i18next'

import { useAction } from 'components/common'
import { AboutCard } from 'components/settings/AboutCard'
import { AppearanceCard } from 'components/settings/AppearanceCard'
import { LinkCard } from 'components/settings/LinkCard'
import { PrivateReachCard } from 'components/settings/PrivateReachCard'
import { ProfileCard } from 'components/settings/ProfileCard'
import { SessionsCard } from 'components/settings/SessionsCard'
import { SignUpCard } from 'components/settings/SignUpCard'
import { Button, Grid, Page, Stack } from 'components/ui'
import { useSignOut, useUser } from 'store'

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
