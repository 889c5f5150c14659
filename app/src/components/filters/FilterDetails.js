import { useTranslation } from 'react-i18next'

import { Dialog, Facts, factsOf } from 'components/ui'

/** A filter profile for those who may only read it. */
export function FilterDetails({ filter, onClose }) {
  const { t } = useTranslation('filters')
  const listed = (names) => names.join('\n') || t('none')
  const values = {
    categories: listed(filter.categories.map((id) => t(`categories.${id}`))),
    blockedDomains: listed(filter.blockedDomains),
    allowedDomains: listed(filter.allowedDomains),
    clients: listed(filter.clients.map(({ label }) => label))
  }
  return (
    <Dialog title={filter.name} onClose={onClose}>
      <Facts items={factsOf(t, 'form', values)} />
    </Dialog>
  )
}
