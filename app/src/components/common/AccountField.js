import { useTranslation } from 'react-i18next'

import { SelectField } from 'components/form'
import { useOwnedAccounts } from 'store'

import { namedOptions } from './options'

/** Which account gets a new site or controller. Someone who owns only one is not asked. */
export function AccountField() {
  const { t } = useTranslation('members')
  const owned = useOwnedAccounts()
  if (owned.length < 2) return null
  return (
    <SelectField
      name="accountId"
      label={t('account')}
      hint={t('accountHint')}
      options={namedOptions(owned)}
    />
  )
}
