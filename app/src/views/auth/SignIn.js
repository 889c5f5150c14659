import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useDispatch } from 'react-redux'

import { Notice } from 'components/ui'
import { AuthPage } from 'layouts/AuthPage'
import { useParams } from 'navigation'
import { chooseServer, useSession } from 'store'
import { Alternative } from './Alternative'
import { SignInForm } from './credentialForms'
import { ServerAddress } from './ServerAddress'

// A browser's server is the one that served the page.
const choosesServer = Platform.OS !== 'web'

export default function SignIn() {
  const { t } = useTranslation('auth')
  const dispatch = useDispatch()
  const { next } = useParams()
  const { serverUrl, hasExpired } = useSession()
  if (choosesServer && !serverUrl) return <ServerAddress />

  const footer = (
    <>
      <Alternative
        question={t('newHere')}
        label={t('createAccount')}
        to="SignUp"
        params={{ next }}
      />
      <Alternative label={t('reset.forgot')} to="ResetPassword" />
      {choosesServer && (
        <>
          <Alternative label={t('invite.have')} to="Invite" />
          <Alternative
            question={serverUrl}
            label={t('server.change')}
            onPress={() => dispatch(chooseServer(null))}
          />
        </>
      )}
    </>
  )
  return (
    <AuthPage title={t('signIn')} description={t('tagline')} footer={footer}>
      {hasExpired && <Notice>{t('expired')}</Notice>}
      <SignInForm />
    </AuthPage>
  )
}
