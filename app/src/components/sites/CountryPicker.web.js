import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { Select } from 'components/ui'
import { countryOptions } from './places'

/** The browser's own list: it can be typed into, and needs no second dialog. */
export function CountryPicker(props) {
  const { t } = useTranslation('sites')
  const options = useMemo(
    () => [{ value: '', label: t('form.chooseCountry') }, ...countryOptions()],
    [t]
  )
  return <Select options={options} {...props} />
}
