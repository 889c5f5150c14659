import CloudOff from 'lucide-react-native/icons/cloud-off'
import Lock from 'lucide-react-native/icons/lock'
import SearchX from 'lucide-react-native/icons/search-x'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { makeStyles, useTheme } from 'theme'
import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'

export function Loading() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <View style={useStyles().centre}>
      <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
    </View>
  )
}

/** With `isWholePage`, its title is the page's heading. */
export function Empty({ icon, title, message, action, isWholePage }) {
  const styles = useStyles()
  const heading = isWholePage && { role: 'heading', 'aria-level': 1 }
  return (
    <View style={styles.centre}>
      {icon && (
        <View style={styles.disc}>
          <Icon as={icon} size={22} />
        </View>
      )}
      {title ? (
        <Text variant="title" style={styles.words} {...heading}>
          {title}
        </Text>
      ) : null}
      {message ? (
        <Text color="muted" style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  )
}

const REFUSALS = {
  403: { kind: 'notAllowed', icon: Lock },
  404: { kind: 'notFound', icon: SearchX }
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation()
  const refusal = REFUSALS[error.status]
  if (refusal) {
    const { kind, icon } = refusal
    return (
      <Empty
        icon={icon}
        title={t(`errors.${kind}`)}
        message={t(`errors.${kind}Help`)}
      />
    )
  }
  if (error.status === 0) {
    return (
      <Empty
        icon={CloudOff}
        title={t('errors.notSaved')}
        message={t('errors.notSavedHelp')}
      />
    )
  }
  return (
    <Empty
      icon={TriangleAlert}
      title={t('errors.loadFailed')}
      message={error.message}
      action={
        onRetry && (
          <Button
            variant="outline"
            label={t('retry')}
            onPress={() => onRetry()}
          />
        )
      }
    />
  )
}

/**
 * Calls `children` with a query's data, or shows why there is none. Old data
 * outlives a failed refresh, unless the server now says it is gone or forbidden.
 */
export function QueryState({ query, children }) {
  const { data, error, fetchStatus, refetch } = query
  if (data !== undefined && !REFUSALS[error?.status]) return children(data)
  if (error) return <ErrorState error={error} onRetry={refetch} />
  return fetchStatus === 'paused' ? (
    <ErrorState error={{ status: 0 }} />
  ) : (
    <Loading />
  )
}

const useStyles = makeStyles((colors) => ({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 20,
    paddingVertical: 40
  },
  disc: {
    padding: 14,
    borderRadius: 25,
    marginBottom: 6,
    backgroundColor: colors.selected
  },
  words: { textAlign: 'center', maxWidth: 420 },
  action: { marginTop: 10 }
}))
