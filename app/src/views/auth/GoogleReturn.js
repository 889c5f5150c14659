import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { api } from 'api'
import { Button, errorText, Loading, Notice } from 'components/ui'
import { AuthPage } from 'layouts/AuthPage'
import { placeAt, startOver, useParams } from 'navigation'
import { startSession } from 'store'

/** Where Google sends a browser back to. The server checks what it came back with. */
export default function GoogleReturn() {
  const { t } = useTranslation('auth')
  const dispatch = useDispatch()
  const answer = useParams()
  const [error, setError] = useState(null)
  const isSent = useRef(false)

  useEffect(() => {
    if (answer.error || isSent.current) return
    isSent.current = true
    async function finish() {
      const { next, ...entered } = await api.auth.finishGoogle({ answer })
      await dispatch(startSession(entered))
      const { name, params } = (next && placeAt(next)) || { name: 'Sites' }
      startOver(name, params)
    }
    finish().catch(setError)
  }, [answer, dispatch])

  const failure = answer.error
    ? t('google.unfinished')
    : error && errorText(error)
  return (
    <AuthPage title={t('google.title')}>
      {failure ? (
        <>
          <Notice tone="error">{failure}</Notice>
          <Button label={t('google.back')} to="SignIn" />
        </>
      ) : (
        <Loading />
      )}
    </AuthPage>
  )
}
