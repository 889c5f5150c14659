import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'

import { useServer } from 'api'
import { Button, errorText, Notice, Stack, Text } from 'components/ui'
import { useParams } from 'navigation'
import { enterWithGoogle } from 'platform/google'
import { startSession, useSession } from 'store'
import { TOUCH_SIZE } from 'theme'

/** Shown only where the server has a Google client for this platform. */
export function GoogleButton({ invite, onEntered }) {
  const { t } = useTranslation('auth')
  const dispatch = useDispatch()
  const { next } = useParams()
  const { serverUrl } = useSession()
  const { google, signUp } = useServer().data ?? {}
  const entry = useMutation({
    gcTime: 0,
    async mutationFn() {
      const entered = await enterWithGoogle({ google, serverUrl, invite, next })
      if (!entered) return
      await dispatch(startSession(entered))
      onEntered?.()
    }
  })
  // The setup code is typed into the password form.
  if (!google?.[Platform.OS] || signUp === 'setupCode') return null

  const { error } = entry
  return (
    <Stack>
      <Text variant="small" style={styles.or}>
        {t('google.or')}
      </Text>
      {error && (
        <Notice tone="error">
          {'status' in error ? errorText(error) : t('google.unfinished')}
        </Notice>
      )}
      <Button
        edits
        variant="outline"
        label={t('google.continue')}
        busy={entry.isPending}
        onPress={() => entry.mutate()}
        style={styles.button}
      />
    </Stack>
  )
}

const styles = StyleSheet.create({
  or: { textAlign: 'center' },
  button: { minHeight: TOUCH_SIZE }
})
