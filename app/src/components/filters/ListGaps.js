import { useTranslation } from 'react-i18next'

import { Notice } from 'components/ui'

/** Says which of these profiles' added lists a router does not enforce, now or after a restart. */
export function ListGaps({ filters }) {
  const { t } = useTranslation('filters')
  const gaps = filters.flatMap(({ name, listGaps = [] }) =>
    listGaps.map((gap) => ({ ...gap, name }))
  )
  return ['missing', 'unsaved'].map((kind) => {
    const found = gaps.filter(({ gap }) => gap === kind)
    if (found.length === 0) return null
    const listed = (field) =>
      [...new Set(found.map((gap) => gap[field]))].join(', ')
    return (
      <Notice key={kind} tone="warning" title={t(`listGaps.${kind}.title`)}>
        {t(`listGaps.${kind}.message`, {
          profiles: listed('name'),
          routers: listed('deviceName')
        })}
      </Notice>
    )
  })
}
