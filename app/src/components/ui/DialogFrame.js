import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { IconButton } from './Button'
import { Row } from './layout'
import { Overlay, useSheetStyles } from './Overlay'
import { Heading } from './Text'

/** `footer` stays in view while the rest scrolls. */
export function DialogFrame({ title, onClose, wide, footer, children }) {
  const { t } = useTranslation()
  const { sheet } = useSheetStyles()
  return (
    <Overlay label={title} onClose={onClose} style={styles.centre}>
      <View style={[sheet, styles.dialog, wide && styles.wide]}>
        <Row between style={styles.header}>
          <Heading style={styles.title}>{title}</Heading>
          <IconButton label={t('close')} icon={X} onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', padding: 12 },
  dialog: { width: '100%', maxWidth: 510, maxHeight: '100%' },
  wide: { maxWidth: 720 },
  header: {
    paddingLeft: 20,
    paddingRight: 12,
    paddingTop: 12,
    paddingBottom: 4
  },
  title: { flex: 1, fontSize: 18, lineHeight: 24 },
  body: { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 20, gap: 16 },
  footer: { paddingHorizontal: 20, paddingBottom: 20, paddingTop: 4 }
})
