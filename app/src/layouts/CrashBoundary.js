import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Component, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, Empty, ErrorState, Row } from 'components/ui'
import { reportCrash } from 'platform/crashReports'
import { useOnline } from 'store'
import { isMissingCode, reloadApp, reloadOnce } from './reload'

/** A browser never asks twice for a module that failed, so only a reload brings it. */
function MissingCode() {
  const { t } = useTranslation('shell')
  const isOnline = useOnline()
  useEffect(() => {
    if (isOnline) reloadOnce()
  }, [isOnline])
  if (!isOnline) return <ErrorState error={{ status: 0 }} />
  return (
    <Empty
      isWholePage
      icon={RefreshCw}
      title={t('crash.missingCode')}
      action={<Button label={t('upgrade.reload')} onPress={reloadApp} />}
    />
  )
}

function Crashed({ onRetry, isWholeApp }) {
  const { t } = useTranslation('shell')
  const ways = (
    <Row>
      <Button variant="outline" label={t('common:retry')} onPress={onRetry} />
      {!isWholeApp && <Button label={t('backToSites')} to="Sites" />}
    </Row>
  )
  return (
    <Empty
      isWholePage
      icon={TriangleAlert}
      title={t('crash.title')}
      message={t('crash.message')}
      action={ways}
    />
  )
}

/** Keeps one broken screen from taking the shell with it. */
export class CrashBoundary extends Component {
  state = { error: null }

  static getDerivedStateFromError(error) {
    return { error }
  }

  componentDidCatch(error) {
    if (!isMissingCode(error)) reportCrash(error)
  }

  render() {
    const { error } = this.state
    if (!error) return this.props.children
    if (isMissingCode(error)) return <MissingCode />
    return (
      <Crashed
        isWholeApp={this.props.isWholeApp}
        onRetry={() => this.setState({ error: null })}
      />
    )
  }
}
