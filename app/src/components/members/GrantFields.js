import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { ROLES } from '#rules/roles.js'
import { namedOptions, optionsOf } from 'components/common'
import { ChipsField, ChoiceField } from 'components/form'

export const grantSchema = () =>
  import('#rules/schemas/account.js').then((rules) => rules.grantSchema)

/** Owners hold every site, whatever was ticked before that role was chosen. */
export const grantOf = ({ role, siteIds }) => ({
  role,
  siteIds: role === 'owner' ? [] : siteIds
})

export function GrantFields({ sites }) {
  const { t } = useTranslation('members')
  const role = useWatch({ name: 'role' })
  return (
    <>
      <ChoiceField
        name="role"
        label={t('role')}
        hint={t(`roleHints.${role}`)}
        options={optionsOf(t, 'roles', ROLES)}
      />
      {role !== 'owner' && (
        <ChipsField
          name="siteIds"
          label={t('sites')}
          hint={sites.length === 0 ? t('noSites') : undefined}
          options={namedOptions(sites)}
        />
      )}
    </>
  )
}
