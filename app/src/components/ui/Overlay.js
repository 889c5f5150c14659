import { KeyboardAvoidingView, Platform, Pressable, View } from 'react-native'
import Modal from 'react-native-modal'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { makeStyles, radius, RAISED_SHADOW } from 'theme'
import { useOverlayFocus } from './overlayFocus'

const isWeb = Platform.OS === 'web'
// A browser would animate on the main thread, and show a console's dialogs late.
const FADE_MS = isWeb ? 1 : 150

// In a browser a Pressable would be the first thing to take the dialog's focus.
const Backdrop = ({ onPress, style }) =>
  isWeb ? (
    <View onClick={onPress} style={style} />
  ) : (
    <Pressable accessible={false} onPress={onPress} style={style} />
  )

/**
 * The one use of react-native-modal. It keeps focus inside, and Escape, Back or
 * a press outside call `onClose`. Render it only while it is open.
 */
export function Overlay({ label, onClose, clear, style, children }) {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const focusProps = useOverlayFocus()
  return (
    <Modal
      isVisible
      statusBarTranslucent
      aria-label={label}
      animationIn="fadeIn"
      animationInTiming={FADE_MS}
      backdropTransitionInTiming={FADE_MS}
      backdropOpacity={1}
      onBackButtonPress={onClose}
      customBackdrop={
        <Backdrop
          onPress={onClose}
          style={[styles.backdrop, !clear && styles.dimmed]}
        />
      }
      style={styles.modal}
      {...focusProps}
    >
      <KeyboardAvoidingView
        behavior={isWeb ? undefined : 'padding'}
        style={styles.layer}
      >
        <View
          style={[
            styles.layer,
            !clear && { marginTop: top, marginBottom: bottom },
            style
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = makeStyles((colors) => ({
  modal: { margin: 0 },
  layer: { flex: 1, pointerEvents: 'box-none' },
  backdrop: { flex: 1 },
  dimmed: { backgroundColor: colors.backdrop }
}))

/** The raised surface of a dialog, menu or list of results. */
export const useSheetStyles = makeStyles((colors) => ({
  sheet: {
    backgroundColor: colors.card,
    borderColor: colors.control,
    borderWidth: 1,
    borderRadius: radius.dialog,
    boxShadow: RAISED_SHADOW,
    overflow: 'hidden'
  }
}))
