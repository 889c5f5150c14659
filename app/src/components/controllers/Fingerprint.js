import { useTranslation } from 'react-i18next'

import { Stack, Text } from 'components/ui'

/** In four even lines, which are easier to compare than one that wraps anywhere. */
export function Fingerprint({ value }) {
  const { t } = useTranslation('controllers')
  return (
    <Stack gap={2}>
      <Text variant="small">{t('fingerprint.label')}</Text>
      <Text variant="mono" color="heading" selectable testID="fingerprint">
        {value.match(/.{1,24}/g).join('\n')}
      </Text>
    </Stack>
  )
}
