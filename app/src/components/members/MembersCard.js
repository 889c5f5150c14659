import KeyRound from 'lucide-react-native/icons/key-round'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import User from 'lucide-react-native/icons/user'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useMembers, useRemoveMember, useUpdateMember } from 'api'
import {
  confirmed,
  Identity,
  ListRow,
  NameChips,
  ShowMore,
  useAction
} from 'components/common'
import { FormDialog } from 'components/form'
import { Badge, Card, Menu, QueryState, Row } from 'components/ui'
import { useUser } from 'store'
import { GrantFields, grantOf, grantSchema } from './GrantFields'
import { ResetDialog } from './ResetDialog'

const roleOf = ({ isOwner, sites }) =>
  isOwner ? 'owner' : (sites[0]?.role ?? 'viewer')

function Member({ member, menu }) {
  const { t } = useTranslation('members')
  const { name, email, sites } = member
  const role = roleOf(member)
  const nameOf = (site) =>
    site.role === role
      ? site.siteName
      : `${site.siteName}: ${t(`roles.${site.role}`)}`
  return (
    <ListRow
      after={
        <Row gap={4}>
          <Badge
            tone={member.isOwner ? 'info' : 'neutral'}
            label={t(`roles.${role}`)}
          />
          <Menu label={t('common:table.actionsFor', { name })} items={menu} />
        </Row>
      }
    >
      <Identity
        icon={User}
        name={member.id === useUser().id ? t('you', { name }) : name}
        detail={email}
      />
      {sites.length > 0 && (
        <Row wrap gap={6} style={styles.underName}>
          <NameChips names={sites.map(nameOf)} />
        </Row>
      )}
    </ListRow>
  )
}

export function MembersCard({ accountId, sites }) {
  const { t } = useTranslation('members')
  const act = useAction()
  const update = useUpdateMember(accountId)
  const remove = useRemoveMember(accountId)
  const [edited, edit] = useState(null)
  const [resetting, setResetting] = useState(null)
  const ownId = useUser().id

  const menuOf = (member) => [
    {
      label: t('changeAccess'),
      icon: Pencil,
      edits: true,
      onPress: () => edit(member)
    },
    member.id !== ownId && {
      label: t('reset.action'),
      icon: KeyRound,
      edits: true,
      onPress: () => setResetting(member)
    },
    {
      label: t('remove.confirm'),
      icon: Trash,
      danger: true,
      edits: true,
      onPress: () =>
        act(
          () => remove.mutateAsync(member.id),
          confirmed(t, 'remove', { name: member.name })
        )
    }
  ]

  return (
    <Card flush title={t('people')}>
      <QueryState query={useMembers(accountId)}>
        {({ items }) => (
          <ShowMore items={items}>
            {(shown) =>
              shown.map((member) => (
                <Member key={member.id} member={member} menu={menuOf(member)} />
              ))
            }
          </ShowMore>
        )}
      </QueryState>
      {resetting && (
        <ResetDialog
          accountId={accountId}
          member={resetting}
          onClose={() => setResetting(null)}
        />
      )}
      {edited && (
        <FormDialog
          title={t('accessOf', { name: edited.name })}
          schema={grantSchema}
          defaults={{
            role: roleOf(edited),
            siteIds: edited.sites.map(({ siteId }) => siteId)
          }}
          onSubmit={(values) =>
            update.mutateAsync({ id: edited.id, ...grantOf(values) })
          }
          onClose={() => edit(null)}
        >
          <GrantFields sites={sites} />
        </FormDialog>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ underName: { paddingLeft: 48 } })
