import { useTranslation } from 'react-i18next'

import { Dialog, Facts } from 'components/ui'

/** A filter profile for those who may only read it. */
export function FilterDetails({ filter, onClose }) {
  const { t } = useTranslation('filters')
  const lists = {
    categories: filter.categories.map((id) => t(`categories.${id}`)),
    blockedDomains: filter.blockedDomains,
    allowedDomains: filter.allowedDomains,
    clients: filter.clients.map(({ label }) => label)
  }
  return (
    <Dialog title={filter.name} onClose={onClose}>
      <Facts
        items={Object.entries(lists).map(([field, list]) => ({
          label: t(`form.${field}`),
          value: list.join('\n') || t('none')
        }))}
      />
    </Dialog>
  )
}
