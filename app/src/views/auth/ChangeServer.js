import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useDispatch } from 'react-redux'

import { chooseServer, useSession } from 'store'
import { Alternative } from './Alternative'

// A browser's server is the one that served the page.
export const choosesServer = Platform.OS !== 'web'

export function ChangeServer() {
  const { t } = useTranslation('auth')
  const dispatch = useDispatch()
  const { serverUrl } = useSession()
  return (
    choosesServer && (
      <Alternative
        question={serverUrl}
        label={t('server.change')}
        onPress={() => dispatch(chooseServer(null))}
      />
    )
  )
}
