import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Form } from 'components/form'
import { Button, Dialog, Text } from 'components/ui'
import { CopyBlock } from './CopyBlock'

/** A form that gives way to what `onCreate` resolves to: a secret that is shown only once. */
export function SecretDialog({
  title,
  secretName,
  advice,
  onCreate,
  onClose,
  ...form
}) {
  const { t } = useTranslation()
  const [secret, setSecret] = useState(null)
  return (
    <Dialog title={title} onClose={onClose}>
      {secret ? (
        <>
          <Text role="status">{advice}</Text>
          <CopyBlock text={secret} name={secretName} />
          <Button label={t('done')} onPress={onClose} />
        </>
      ) : (
        <Form
          wideButton
          guarded={false}
          onSubmit={async (values) => setSecret(await onCreate(values))}
          {...form}
        />
      )}
    </Dialog>
  )
}
