import KeyRound from 'lucide-react-native/icons/key-round'
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone'
import { useTranslation } from 'react-i18next'

import { DAY } from '#rules/time.js'
import { useCreateToken, useRevokeSession, useSessions } from 'api'
import {
  confirmed,
  Identity,
  ListCard,
  ListRow,
  SecretDialog,
  ShowMore,
  useAction
} from 'components/common'
import { TextField } from 'components/form'
import { Badge, Button, formatAgo } from 'components/ui'

const schema = () =>
  import('#rules/schemas/account.js').then((rules) => rules.apiTokenSchema)

function Session({
  session: { id, kind, label, current, lastUsedAt, expiresAt }
}) {
  const { t } = useTranslation('settings')
  const act = useAction()
  const revoke = useRevokeSession()
  const revokeButton = (
    <Button
      edits
      small
      variant="outline"
      label={t('revoke.confirm')}
      aria-label={`${t('revoke.confirm')} ${label}`}
      onPress={() =>
        act(() => revoke.mutateAsync(id), confirmed(t, 'revoke', { label }))
      }
    />
  )
  return (
    <ListRow
      after={
        current ? (
          <Badge tone="success" label={t('sessions.current')} />
        ) : (
          revokeButton
        )
      }
    >
      <Identity
        icon={kind === 'apiToken' ? KeyRound : MonitorSmartphone}
        name={label}
        detail={t(`sessions.${kind}`, {
          ago: formatAgo(lastUsedAt),
          days: Math.round((new Date(expiresAt) - Date.now()) / DAY)
        })}
      />
    </ListRow>
  )
}

function TokenDialog({ onClose }) {
  const { t } = useTranslation('settings')
  const create = useCreateToken()
  return (
    <SecretDialog
      title={t('token.new')}
      submitLabel={t('token.create')}
      secretName={t('token.name')}
      advice={t('token.advice')}
      schema={schema}
      defaults={{ label: '' }}
      onCreate={async (values) => (await create.mutateAsync(values)).token}
      onClose={onClose}
    >
      <TextField
        name="label"
        label={t('token.label')}
        hint={t('token.labelHint')}
        autoFocus
      />
    </SecretDialog>
  )
}

export function SessionsCard() {
  const { t } = useTranslation('settings')
  return (
    <ListCard
      title={t('sessions.title')}
      query={useSessions()}
      addLabel={t('token.new')}
      addDialog={(close) => <TokenDialog onClose={close} />}
    >
      {(sessions) => (
        <ShowMore items={sessions}>
          {(shown) =>
            shown.map((session) => (
              <Session key={session.id} session={session} />
            ))
          }
        </ShowMore>
      )}
    </ListCard>
  )
}
