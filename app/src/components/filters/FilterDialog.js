import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CATEGORIES } from '#rules/filters.js'
import { useFilterCategories, useSaveFilter } from 'api'
import { joined } from 'components/common'
import { ChipsField, Field, FormDialog, TextField } from 'components/form'
import { ClientChoices } from './ClientChoices'

const schema = () =>
  import('#rules/schemas/filter.js').then((rules) => rules.filterSchema)

function Categories({ siteId }) {
  const { t } = useTranslation('filters')
  const sizes = useFilterCategories(siteId).data?.items
  const optionOf = (id) => ({
    value: id,
    label: joined(
      t(`categories.${id}`),
      sizes?.find((one) => one.id === id).size.toLocaleString()
    )
  })
  return (
    <ChipsField
      name="categories"
      label={t('form.categories')}
      hint={t('form.categoriesHint')}
      options={CATEGORIES.map(optionOf)}
    />
  )
}

/** Edits `filter`, or adds one to the site `siteId` if it is empty. */
export function FilterDialog({ siteId, filter, onClose }) {
  const { t } = useTranslation('filters')
  const save = useSaveFilter(siteId)
  const [assigned] = useState(filter.clients ?? [])
  const {
    id,
    name = '',
    categories = [],
    blockedDomains = [],
    allowedDomains = [],
    clientMacs = []
  } = filter
  const domainsField = (field) => (
    <TextField
      name={field}
      kind="lines"
      label={t(`form.${field}`)}
      hint={t(`form.${field}Hint`)}
    />
  )
  return (
    <FormDialog
      title={t(id ? 'edit' : 'add')}
      schema={schema}
      defaults={{
        name,
        categories,
        blockedDomains,
        allowedDomains,
        clientMacs
      }}
      revision={filter.revision}
      onSubmit={(values) => save.mutateAsync({ id, ...values })}
      onClose={onClose}
    >
      <TextField name="name" label={t('form.name')} autoFocus />
      <Categories siteId={siteId} />
      {domainsField('blockedDomains')}
      {domainsField('allowedDomains')}
      <Field name="clientMacs" label={t('form.clients')}>
        {(control) => <ClientChoices {...{ siteId, assigned }} {...control} />}
      </Field>
    </FormDialog>
  )
}
