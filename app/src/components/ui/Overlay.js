import { Platform, Pressable } from 'react-native'
import Modal from 'react-native-modal'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { makeStyles, radius } from 'theme'

// A browser would animate on the main thread, and show a console's dialogs late.
const FADE_MS = Platform.OS === 'web' ? 1 : 150

/**
 * The one use of react-native-modal. It keeps focus inside, and Escape, Back or
 * a press outside call `onClose`. Render it only while it is open.
 */
export function Overlay({ label, onClose, clear, style, children }) {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Modal
      isVisible
      avoidKeyboard
      statusBarTranslucent
      aria-label={label}
      animationIn="fadeIn"
      animationInTiming={FADE_MS}
      backdropTransitionInTiming={FADE_MS}
      backdropOpacity={1}
      onBackButtonPress={onClose}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, !clear && styles.dimmed]}
        />
      }
      style={[
        styles.layer,
        !clear && { marginTop: top, marginBottom: bottom },
        style
      ]}
    >
      {children}
    </Modal>
  )
}

const useStyles = makeStyles((colors) => ({
  layer: { margin: 0 },
  backdrop: { flex: 1, cursor: 'auto' },
  dimmed: { backgroundColor: colors.backdrop }
}))

/** The raised surface of a dialog, menu or list of results. */
export const useSheetStyles = makeStyles((colors) => ({
  sheet: {
    backgroundColor: colors.card,
    borderColor: colors.control,
    borderWidth: 1,
    borderRadius: radius.dialog,
    boxShadow: '0 12px 32px rgba(0, 0, 0, 0.2)',
    overflow: 'hidden'
  }
}))
