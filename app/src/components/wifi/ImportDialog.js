import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useImportPasswords } from 'api'
import {
  Button,
  Checkbox,
  Dialog,
  ErrorNotice,
  Notice,
  Stack,
  Text,
  useToast
} from 'components/ui'

const Group = ({ title, children }) =>
  children.length > 0 && (
    <Stack gap={4} role="group" aria-label={title}>
      <Text variant="eyebrow">{title}</Text>
      {children}
    </Stack>
  )

/** Shows the `preview` of a password `file`, and applies what the person accepts of it. */
export function ImportDialog({ siteId, file, preview, onClose }) {
  const { t } = useTranslation('wifi', { keyPrefix: 'import' })
  const toast = useToast()
  const apply = useImportPasswords(siteId)
  const [declined, setDeclined] = useState([])
  const { changed, added, rejected } = preview
  const accepted = [...changed, ...added]
    .map(({ name }) => name)
    .filter((name) => !declined.includes(name))

  function submit() {
    const ssids = file.ssids.filter((row) => accepted.includes(row?.name))
    const onSuccess = (done) => {
      toast.success(
        t('done', { count: done.changed.length + done.added.length })
      )
      onClose()
    }
    apply.mutate({ ...file, ssids }, { onSuccess })
  }

  const choice = ({ name }) => (
    <Checkbox
      key={name}
      label={name}
      value={!declined.includes(name)}
      onChange={(isWanted) =>
        setDeclined(
          isWanted
            ? declined.filter((other) => other !== name)
            : [...declined, name]
        )
      }
    />
  )
  const hasChanges = changed.length + added.length > 0

  return (
    <Dialog
      title={t('title')}
      onClose={onClose}
      footer={
        <Stack>
          <ErrorNotice error={apply.error} />
          {hasChanges ? (
            <Button
              edits
              label={t('apply')}
              disabled={accepted.length === 0}
              busy={apply.isPending}
              onPress={submit}
            />
          ) : (
            <Button
              variant="outline"
              label={t('understood')}
              onPress={onClose}
            />
          )}
        </Stack>
      }
    >
      {hasChanges ? (
        <Text>{t('help')}</Text>
      ) : (
        <Notice title={t('noChanges')}>
          {t(rejected.length > 0 ? 'onlyRejected' : 'allKnown')}
        </Notice>
      )}
      <Group title={t('changed')}>{changed.map(choice)}</Group>
      <Group title={t('added')}>{added.map(choice)}</Group>
      <Group title={t('rejected')}>
        {rejected.map(({ row, name, reason }) => (
          <Stack key={row} gap={0}>
            <Text color="heading">
              {t(name ? 'namedRow' : 'row', { row, name })}
            </Text>
            <Text variant="small" color="error">
              {reason}
            </Text>
          </Stack>
        ))}
      </Group>
    </Dialog>
  )
}
