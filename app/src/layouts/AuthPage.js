import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import {
  Heading,
  Logo,
  Row,
  Stack,
  Text,
  useDocumentTitle
} from 'components/ui'
import { makeStyles, radius, useLayout } from 'theme'

/** The page around sign-in, sign-up and invites. */
export function AuthPage({ title, description, footer, children }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { isPhone } = useLayout()
  const { top, bottom } = useSafeAreaInsets()
  useDocumentTitle(title)
  return (
    <KeyboardAvoidingView
      role="main"
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      style={[styles.fill, isPhone && styles.plain, { paddingTop: top }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.page,
          !isPhone && styles.centred,
          { paddingBottom: bottom + 32 }
        ]}
      >
        <Stack gap={24} style={styles.column}>
          <Row gap={12} style={!isPhone && styles.centred}>
            <Logo size={40} />
            <Text variant="pageTitle">{t('product')}</Text>
          </Row>
          <Stack gap={20} style={!isPhone && styles.card}>
            <Stack gap={4}>
              <Heading level={1}>{title}</Heading>
              {description ? <Text color="muted">{description}</Text> : null}
            </Stack>
            {children}
          </Stack>
          <View style={styles.footer}>{footer}</View>
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  )
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  plain: { backgroundColor: colors.navbar },
  page: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 20,
    paddingTop: 40
  },
  centred: { justifyContent: 'center' },
  column: { width: '100%', maxWidth: 420 },
  card: {
    padding: 32,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,

    borderRadius: radius.dialog
  },
  footer: { alignItems: 'center', gap: 8 }
}))
