import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { api, useAcceptInvite } from 'api'
import { Form } from 'components/form'
import { Facts, Text } from 'components/ui'
import { AuthPage } from 'layouts/AuthPage'
import { startOver } from 'navigation'
import { userChanged, useUser } from 'store'
import { Alternative } from './Alternative'
import { SignInForm, SignUpForm } from './credentialForms'
import { LinkForm, useLink } from './links'

const openSites = () => startOver('Sites')

function Accept({ token, user }) {
  const { t } = useTranslation('auth')
  const dispatch = useDispatch()
  const accept = useAcceptInvite()
  async function join() {
    dispatch(userChanged(await accept.mutateAsync(token)))
    openSites()
  }
  return (
    <Form
      wideButton
      defaults={{}}
      onSubmit={join}
      submitLabel={t('invite.accept')}
    >
      <Text>{t('invite.joiningAs', { email: user.email })}</Text>
    </Form>
  )
}

function Offer({ token, offer }) {
  const { t } = useTranslation('auth')
  const user = useUser()
  const [hasAccount, setHasAccount] = useState(false)
  const footer = user ? (
    <Alternative label={t('invite.notNow')} to="Sites" />
  ) : (
    <Alternative
      question={t(hasAccount ? 'newHere' : 'haveAccount')}
      label={t(hasAccount ? 'createAccount' : 'signIn')}
      onPress={() => setHasAccount(!hasAccount)}
    />
  )
  return (
    <AuthPage
      title={t('invite.title')}
      description={t('invite.from', offer)}
      footer={footer}
    >
      <Facts
        items={[
          { label: t('invite.role'), value: t(`invite.roles.${offer.role}`) },
          {
            label: t('invite.sites'),
            value:
              offer.role === 'owner'
                ? t('invite.allSites')
                : offer.siteNames.join(', ')
          }
        ]}
      />
      {user && <Accept token={token} user={user} />}
      {!user &&
        (hasAccount ? (
          <SignInForm />
        ) : (
          <SignUpForm invite={token} onEntered={openSites} />
        ))}
    </AuthPage>
  )
}

export default function Invite() {
  const { t } = useTranslation('auth')
  const user = useUser()
  const link = useLink('invitePreview', api.invites.preview)
  const offer = link.preview.data
  if (offer) return <Offer token={link.token} offer={offer} />

  const wayOut = user
    ? { label: t('shell:backToSites'), to: 'Sites' }
    : { label: t('signIn'), to: 'SignIn' }
  return (
    <AuthPage title={t('invite.title')} footer={<Alternative {...wayOut} />}>
      <LinkForm
        link={link}
        label={t('invite.link')}
        submitLabel={t('invite.open')}
      />
    </AuthPage>
  )
}
