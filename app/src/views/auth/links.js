// Invites and password resets are links with a token after the #.
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Form, TextField } from 'components/form'
import { ErrorNotice, Loading } from 'components/ui'
import { useLinkedToken } from './linkedToken'

/** The `token` of the link that was followed or pasted, and the server's `preview` of it. */
export function useLink(kind, readPreview) {
  const linked = useLinkedToken()
  const [pasted, setPasted] = useState('')
  const token = pasted || linked
  const preview = useQuery({
    queryKey: [kind, token],
    queryFn: () => readPreview(token),
    enabled: token !== '',
    staleTime: Infinity,
    gcTime: 0
  })

  function paste({ link }) {
    const typed = link.trim().split('#').at(-1)
    if (typed && typed === token) preview.refetch()
    setPasted(typed)
  }

  return { token, preview, paste }
}

export function LinkForm({ link: { preview, paste }, label, submitLabel }) {
  const { t } = useTranslation('auth')
  if (preview.isLoading) return <Loading />
  return (
    <>
      <ErrorNotice error={preview.error} />
      <Form
        wideButton
        guarded={false}
        defaults={{ link: '' }}
        onSubmit={paste}
        submitLabel={submitLabel}
      >
        <TextField name="link" kind="url" label={label} hint={t('linkHint')} />
      </Form>
    </>
  )
}
