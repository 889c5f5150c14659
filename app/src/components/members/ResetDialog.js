import { useTranslation } from 'react-i18next'

import { useCreateResetLink } from 'api'
import { SecretDialog } from 'components/common'
import { Text } from 'components/ui'

export function ResetDialog({ accountId, member, onClose }) {
  const { t } = useTranslation('members')
  const create = useCreateResetLink(accountId)
  return (
    <SecretDialog
      title={t('reset.title', member)}
      submitLabel={t('reset.create')}
      secretName={t('reset.link')}
      advice={t('reset.advice', member)}
      defaults={{}}
      onCreate={async () => (await create.mutateAsync(member.id)).url}
      onClose={onClose}
    >
      <Text>{t('reset.explain', member)}</Text>
    </SecretDialog>
  )
}
