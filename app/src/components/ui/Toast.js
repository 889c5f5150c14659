import X from 'lucide-react-native/icons/x'
import { createContext, useContext, useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { RAISED_SHADOW } from 'theme'

import { IconButton } from './Button'
import { errorText } from './errorText'
import { Notice } from './Notice'

const SHOWN_MS = { success: 5000, error: 12_000 }

export const ToastContext = createContext(null)

/** `success(text)` and `error(errorOrText)`. */
export const useToast = () => useContext(ToastContext)

export function ToastProvider({ children }) {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const [shown, show] = useState(null)

  const toast = useMemo(
    () => ({
      success: (text) => show({ tone: 'success', text }),
      error: (error) => show({ tone: 'error', text: errorText(error) })
    }),
    []
  )

  useEffect(() => {
    if (!shown) return undefined
    AccessibilityInfo.announceForAccessibility(shown.text)
    const timer = setTimeout(() => show(null), SHOWN_MS[shown.tone])
    return () => clearTimeout(timer)
  }, [shown])

  return (
    <ToastContext value={toast}>
      {children}
      <View role="status" style={[styles.dock, { bottom: bottom + 16 }]}>
        {shown && (
          <Notice
            tone={shown.tone}
            style={styles.toast}
            action={
              <IconButton
                label={t('dismiss')}
                icon={X}
                onPress={() => show(null)}
              />
            }
          >
            {shown.text}
          </Notice>
        )}
      </View>
    </ToastContext>
  )
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 12,
    right: 12,
    alignItems: 'center',
    pointerEvents: 'box-none'
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    paddingVertical: 4,
    paddingRight: 4,
    boxShadow: RAISED_SHADOW
  }
})
