import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { useSaveSite } from 'api'
import { Disclosure } from 'components/common'
import { AccountField } from 'components/common/AccountField'
import { Field, FormDialog, SelectField, TextField } from 'components/form'
import { useOwnedAccounts } from 'store'
import { CountryPicker } from './CountryPicker'
import { here, timezoneOptions } from './places'

const schema = () =>
  import('#rules/schemas/site.js').then((rules) => rules.newSiteSchema)

/** Adds a site, or edits `site` if it has an id. */
export default function SiteDialog({ site, onClose }) {
  const { t } = useTranslation('sites')
  const save = useSaveSite()
  const { id, name = '', timezone, country, probeHost } = { ...here(), ...site }
  const [firstAccount] = useOwnedAccounts()
  const zones = useMemo(() => timezoneOptions(timezone), [timezone])
  return (
    <FormDialog
      title={t(id ? 'edit' : 'add')}
      submitLabel={id ? undefined : t('form.create')}
      schema={schema}
      defaults={{
        name,
        timezone,
        country,
        probeHost: probeHost ?? '',
        ...(!id && { accountId: firstAccount?.id })
      }}
      revision={site.revision}
      onSubmit={(values) => save.mutateAsync({ id, ...values })}
      onClose={onClose}
    >
      <TextField name="name" label={t('form.name')} autoFocus />
      {!id && <AccountField />}
      <SelectField
        name="timezone"
        label={t('form.timezone')}
        hint={t('form.timezoneHint')}
        options={zones}
      />
      <Field
        name="country"
        label={t('form.country')}
        hint={t('form.countryHint')}
      >
        {(control) => <CountryPicker label={t('form.country')} {...control} />}
      </Field>
      <Disclosure label={t('form.advanced')} startsOpen={Boolean(probeHost)}>
        <TextField
          name="probeHost"
          kind="url"
          label={t('form.probeHost')}
          hint={t('form.probeHostHint')}
        />
      </Disclosure>
    </FormDialog>
  )
}
