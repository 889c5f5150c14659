import { useMemo, useState } from 'react'

import { ConfirmContext, useQuestion } from './Confirm'
import { DialogFrame } from './DialogFrame'
import { Stack } from './layout'
import { ErrorNotice } from './Notice'
import { ToastContext, useToast } from './Toast'

/** It covers the page's questions and toasts, so it asks and shows failures for what is inside it. */
export function Dialog({ footer, children, ...frame }) {
  const pageToast = useToast()
  const [ask, question] = useQuestion()
  const [failure, setFailure] = useState(null)
  const toast = useMemo(
    () => ({ ...pageToast, error: setFailure }),
    [pageToast]
  )
  const ending = (failure || footer) && (
    <Stack>
      <ErrorNotice error={failure} />
      {footer}
    </Stack>
  )

  function askAfresh(asked) {
    setFailure(null)
    return ask(asked)
  }

  return (
    <ToastContext value={toast}>
      <ConfirmContext value={askAfresh}>
        <DialogFrame {...frame} footer={ending}>
          {children}
          {question}
        </DialogFrame>
      </ConfirmContext>
    </ToastContext>
  )
}
