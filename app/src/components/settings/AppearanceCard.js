import { useTranslation } from 'react-i18next'

import { optionsOf } from 'components/common'
import { Card, Segmented } from 'components/ui'
import { useColorMode } from 'store'

export function AppearanceCard() {
  const { t } = useTranslation('settings')
  const [mode, setMode] = useColorMode()
  return (
    <Card title={t('appearance.title')}>
      <Segmented
        label={t('appearance.title')}
        options={optionsOf(t, 'appearance', ['system', 'light', 'dark'])}
        value={mode}
        onChange={setMode}
      />
    </Card>
  )
}
