import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { listParams, usePage } from 'navigation'
import { useLayout } from 'theme'
import { IconButton } from './Button'
import { useDocumentTitle } from './documentTitle'
import { Row } from './layout'
import { Scroller } from './Scroller'
import { Heading, Text } from './Text'

const GAP = 12

/** The way from an item to its list, with the list's search and sort kept. */
function ToParent({ icon }) {
  const { t } = useTranslation('shell')
  const { route, params } = usePage()

  return (
    <IconButton
      icon={icon}
      label={t('backTo', { list: t(`routes.${route.parent}`) })}
      to={route.parent}
      params={listParams(route, params)}
    />
  )
}

function Header({ title, description, actions }) {
  const { route, placement } = usePage()
  const { isPhone } = useLayout()
  const isPane = placement === 'pane'
  const isSentence = typeof description === 'string'
  // The tab above already says it, so only screen readers need the heading.
  if (isPhone && route.group === 'site' && !description && !actions) {
    return (
      <Heading level={1} style={styles.unseen}>
        {title}
      </Heading>
    )
  }
  return (
    <Row style={styles.header}>
      <Row wrap between gap={12} style={styles.fill}>
        <Row style={[styles.naming, isSentence && styles.roomy]}>
          {route.parent && !isPane ? <ToParent icon={ArrowLeft} /> : null}
          <View style={styles.words}>
            <Heading level={isPane ? 2 : 1} variant="pageTitle">
              {title}
            </Heading>
            {isSentence ? (
              <Text color="muted">{description}</Text>
            ) : (
              description
            )}
          </View>
        </Row>
        {actions ? (
          <Row wrap style={styles.actions}>
            {actions}
          </Row>
        ) : null}
      </Row>
      {isPane && <ToParent icon={X} />}
    </Row>
  )
}

/** A screen: its heading, the tab's title, and its content. Pass `scroll={false}` around a Table. */
export function Page({ title, description, actions, scroll = true, children }) {
  const { t } = useTranslation('shell')
  const { route, site, placement } = usePage()
  const { isPhone } = useLayout()
  const { bottom } = useSafeAreaInsets()
  const name = title || t(`routes.${route.name}`)
  useDocumentTitle(...(placement === 'besidePane' ? [] : [name, site?.name]))

  const gutter = isPhone ? 12 : 20
  const content = [
    styles.content,
    { padding: gutter, paddingBottom: gutter + bottom }
  ]
  const header = (
    <Header title={name} description={description} actions={actions} />
  )
  if (!scroll) {
    return (
      <View style={[styles.fill, content]}>
        {header}
        {children}
      </View>
    )
  }
  // Beside a list, only the heading says whose page this is, so it stays in view.
  if (placement === 'pane') {
    return (
      <View style={styles.fill}>
        <View style={{ padding: gutter, paddingBottom: GAP }}>{header}</View>
        <Scroller contentStyle={[content, styles.underHeader]}>
          {children}
        </Scroller>
      </View>
    )
  }
  return (
    <Scroller contentStyle={content}>
      {header}
      {children}
    </Scroller>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  words: { flex: 1, gap: 4 },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  content: { gap: GAP },
  underHeader: { paddingTop: 0 },
  header: { minHeight: 40 },
  naming: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  roomy: { flexBasis: 280 },
  actions: { flexShrink: 1 }
})
