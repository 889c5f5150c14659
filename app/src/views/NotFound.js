import SearchX from 'lucide-react-native/icons/search-x'
import { useTranslation } from 'react-i18next'

import { Button, Empty, Page } from 'components/ui'

export default function NotFound() {
  const { t } = useTranslation('shell')
  return (
    <Page>
      <Empty
        icon={SearchX}
        message={t('noSuchPage')}
        action={<Button label={t('backToSites')} to="Sites" />}
      />
    </Page>
  )
}
