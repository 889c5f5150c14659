import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { api, useAcceptInvite } from 'api'
import { Form, TextField } from 'components/form'
import { Facts, Loading, Notice, Text } from 'components/ui'
import { AuthPage } from 'layouts/AuthPage'
import { startOver } from 'navigation'
import { userChanged, useUser } from 'store'
import { Alternative } from './Alternative'
import { SignInForm, SignUpForm } from './credentialForms'
import { useLinkedInvite } from './linkedInvite'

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
  const linked = useLinkedInvite()
  const [pasted, setPasted] = useState('')
  const token = pasted || linked
  const preview = useQuery({
    queryKey: ['invitePreview', token],
    queryFn: () => api.invites.preview(token),
    enabled: token !== '',
    staleTime: Infinity
  })
  if (preview.data) return <Offer token={token} offer={preview.data} />

  function read({ link }) {
    const typed = link.trim().split('#').at(-1)
    if (typed && typed === token) preview.refetch()
    setPasted(typed)
  }

  const wayOut = user
    ? { label: t('shell:backToSites'), to: 'Sites' }
    : { label: t('signIn'), to: 'SignIn' }
  return (
    <AuthPage title={t('invite.title')} footer={<Alternative {...wayOut} />}>
      {preview.error && (
        <Notice tone="error">
          {preview.error.fields?.invite ?? preview.error.message}
        </Notice>
      )}
      {preview.isLoading ? (
        <Loading />
      ) : (
        <Form
          wideButton
          guarded={false}
          defaults={{ link: '' }}
          onSubmit={read}
          submitLabel={t('invite.open')}
        >
          <TextField
            name="link"
            kind="url"
            label={t('invite.link')}
            hint={t('invite.linkHint')}
          />
        </Form>
      )}
    </AuthPage>
  )
}
