import { useTranslation } from 'react-i18next'

import { useServer } from 'api'
import { Button, Notice, QueryState } from 'components/ui'
import { AuthPage } from 'layouts/AuthPage'
import { useParams } from 'navigation'
import { Alternative } from './Alternative'
import { SignUpForm } from './credentialForms'

export default function SignUp({ footer }) {
  const { t } = useTranslation('auth')
  const { next } = useParams()
  const server = useServer({
    refetchInterval: ({ state }) => (state.error ? 3000 : false)
  })
  return (
    <AuthPage
      title={t('signUpTitle')}
      description={t('signUpDescription')}
      footer={
        server.data?.hasAccounts === false ? (
          footer
        ) : (
          <Alternative
            question={t('haveAccount')}
            label={t('signIn')}
            to="SignIn"
            params={{ next }}
          />
        )
      }
    >
      <QueryState query={server}>
        {({ signUp }) =>
          signUp === 'invite' ? (
            <>
              <Notice>{t('inviteOnly')}</Notice>
              <Button variant="outline" label={t('invite.have')} to="Invite" />
            </>
          ) : (
            <SignUpForm needsSetupCode={signUp === 'setupCode'} />
          )
        }
      </QueryState>
    </AuthPage>
  )
}
