import { notifyManager, useQueryClient } from '@tanstack/react-query'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { http } from 'api'
import { Banner, Button, formatTime } from 'components/ui'
import { useOnline } from 'store'
import { isServedByServer, reloadApp } from './reload'

/** When the oldest of the live data on screen was fetched, or null if there is none. */
function useLastUpdated() {
  const cache = useQueryClient().getQueryCache()
  const subscribe = useCallback(
    (onChange) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache]
  )
  return useSyncExternalStore(subscribe, () => {
    const times = cache
      .getAll()
      .filter(({ observers }) =>
        observers.some(({ options }) => options.refetchInterval)
      )
      .map(({ state }) => state.dataUpdatedAt)
      .filter(Boolean)
    return times.length > 0 ? Math.min(...times) : null
  })
}

function OfflineBanner() {
  const { t } = useTranslation('shell')
  const at = useLastUpdated()
  return (
    <Banner tone="warning" icon={CloudOff}>
      {at
        ? t('offline.since', { time: formatTime(at, undefined, 'zoned') })
        : t('offline.nothingSaved')}
    </Banner>
  )
}

function useIsServerUpgraded() {
  const [isUpgraded, setUpgraded] = useState(false)
  useEffect(
    () =>
      http.on('answered', ({ build, firstBuild }) => {
        if (build) setUpgraded(build !== firstBuild)
      }),
    []
  )
  return isServedByServer && isUpgraded
}

export function Banners() {
  const { t } = useTranslation('shell')
  const isOnline = useOnline()
  const isUpgraded = useIsServerUpgraded()
  return (
    <View role="status" aria-live="polite">
      {!isOnline && <OfflineBanner />}
      {isOnline && isUpgraded && (
        <Banner
          icon={RefreshCw}

          action={
            <Button small label={t('upgrade.reload')} onPress={reloadApp} />
          }
        >
          {t('upgrade.message')}
        </Banner>
      )}
    </View>
  )
}
