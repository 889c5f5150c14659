import { useTranslation } from 'react-i18next'

import { isSecret } from '#rules/secrets.js'
import { Notice, Text } from 'components/ui'

/** What someone else saved while this form was open. */
export function Clash({ changes }) {
  const { t } = useTranslation()
  function describe({ name, label, value }) {
    const isBeyondWords = [value].flat().some((part) => part instanceof Object)
    if (isBeyondWords || isSecret(name)) return t('form.theirSecret', { label })
    const words =
      typeof value === 'boolean'
        ? t(value ? 'on' : 'off')
        : [value].flat().join(', ')
    return t('form.theirValue', { label, value: words || t('form.nothing') })
  }
  return (
    <Notice tone="warning" role="alert" title={t('form.clashTitle')}>
      {changes.map((change) => (
        <Text key={change.name}>{describe(change)}</Text>
      ))}
      <Text>{t('form.clashHelp')}</Text>
    </Notice>
  )
}
