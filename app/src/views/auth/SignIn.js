import { useTranslation } from 'react-i18next'

import { useServer } from 'api'
import { Notice } from 'components/ui'
import { AuthPage } from 'layouts/AuthPage'
import { useParams } from 'navigation'
import { useSession } from 'store'
import { Alternative } from './Alternative'
import { ChangeServer, choosesServer } from './ChangeServer'
import { SignInForm } from './credentialForms'
import { ServerAddress } from './ServerAddress'
import SignUp from './SignUp'

function Entrance() {
  const { t } = useTranslation('auth')
  const { next } = useParams()
  const { hasExpired } = useSession()
  // The form does not wait for this answer: a server is new only once.
  const isNewServer = useServer().data?.hasAccounts === false
  if (isNewServer) return <SignUp footer={<ChangeServer />} />

  const footer = (
    <>
      <Alternative
        question={t('newHere')}
        label={t('createAccount')}
        to="SignUp"
        params={{ next }}
      />
      <Alternative label={t('reset.forgot')} to="ResetPassword" />
      {choosesServer && <Alternative label={t('invite.have')} to="Invite" />}
      <ChangeServer />
    </>
  )
  return (
    <AuthPage title={t('signIn')} description={t('tagline')} footer={footer}>
      {hasExpired && <Notice>{t('expired')}</Notice>}
      <SignInForm />
    </AuthPage>
  )
}

export default function SignIn() {
  const { serverUrl } = useSession()
  return choosesServer && !serverUrl ? <ServerAddress /> : <Entrance />
}
