import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useCreateInvite, useSites } from 'api'
import { namedOptions, SecretDialog } from 'components/common'
import {
  GrantFields,
  grantOf,
  grantSchema
} from 'components/members/GrantFields'
import { InvitesCard } from 'components/members/InvitesCard'
import { MembersCard } from 'components/members/MembersCard'
import { Button, Grid, Page, Select } from 'components/ui'
import { setParams, useParams } from 'navigation'
import { useOwnedAccounts } from 'store'

export default function Members() {
  const { t } = useTranslation('members')
  const { account: chosenId } = useParams()
  const [isInviting, setInviting] = useState(false)

  const owned = useOwnedAccounts()
  const { id: accountId } = owned.find(({ id }) => id === chosenId) ?? owned[0]
  const invite = useCreateInvite(accountId)
  const sites = (useSites({ live: false }).data ?? [])
    .filter((site) => site.accountId === accountId)
    .sort((a, b) => a.name.localeCompare(b.name))

  return (
    <Page
      title={t('title')}
      description={t('description')}
      actions={
        <>
          {owned.length > 1 && (
            <Select
              label={t('account')}
              options={namedOptions(owned)}
              value={accountId}
              onChange={(account) => setParams({ account })}
            />
          )}
          <Button
            edits
            icon={UserPlus}
            label={t('invite.title')}
            onPress={() => setInviting(true)}
          />
        </>
      }
    >
      <Grid minWidth={400}>
        <MembersCard accountId={accountId} sites={sites} />
        <InvitesCard accountId={accountId} sites={sites} />
      </Grid>
      {isInviting && (
        <SecretDialog
          title={t('invite.title')}
          submitLabel={t('invite.create')}
          secretName={t('invite.link')}
          advice={t('invite.advice')}
          schema={grantSchema}
          defaults={{ role: 'viewer', siteIds: [] }}
          onCreate={async (values) =>
            (await invite.mutateAsync(grantOf(values))).url
          }
          onClose={() => setInviting(false)}
        >
          <GrantFields sites={sites} />
        </SecretDialog>
      )}
    </Page>
  )
}
