import LinkIcon from 'lucide-react-native/icons/link'
import { useTranslation } from 'react-i18next'

import { useInvites, useRevokeInvite } from 'api'
import {
  Identity,
  joined,
  ListNote,
  ListRow,
  ShowMore,
  useAction
} from 'components/common'
import { Button, Card, formatTime, QueryState } from 'components/ui'

function Invite({ invite: { id, role, siteIds, expiresAt }, sites }) {
  const { t } = useTranslation('members')
  const act = useAction()
  const revoke = useRevokeInvite()
  const names = sites
    .filter((site) => siteIds.includes(site.id))
    .map(({ name }) => name)
  const name = joined(t(`roles.${role}`), names.join(', '))
  return (
    <ListRow
      after={
        <Button
          edits
          small
          variant="outline"
          label={t('invite.revoke')}
          aria-label={`${t('invite.revoke')}: ${name}`}
          onPress={() =>
            act(() => revoke.mutateAsync(id), { done: t('invite.revoked') })
          }
        />
      }
    >
      <Identity
        icon={LinkIcon}
        name={name}
        detail={t('invite.expires', { time: formatTime(expiresAt) })}
      />
    </ListRow>
  )
}

export function InvitesCard({ accountId, sites }) {
  const { t } = useTranslation('members')
  return (
    <Card flush title={t('invite.open')}>
      <QueryState query={useInvites(accountId)}>
        {({ items }) =>
          items.length === 0 ? (
            <ListNote>{t('invite.none')}</ListNote>
          ) : (
            <ShowMore items={items}>
              {(shown) =>
                shown.map((invite) => (
                  <Invite key={invite.id} invite={invite} sites={sites} />
                ))
              }
            </ShowMore>
          )
        }
      </QueryState>
    </Card>
  )
}
