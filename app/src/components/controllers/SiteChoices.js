import { useTranslation } from 'react-i18next'

import { Field } from 'components/form'
import { countryName } from 'components/sites/places'
import { Checkbox, Stack, Text } from 'components/ui'

export const keysToOffer = (offer) =>
  offer.items.filter((site) => !site.siteId).map((site) => site.key)

function Choices({ offer, chosen, onChange }) {
  const { t } = useTranslation('controllers')
  const keys = keysToOffer(offer)
  const toggle = (key) => (isOn) =>
    onChange(isOn ? [...chosen, key] : chosen.filter((other) => other !== key))
  return (
    <Stack gap={0} role="group" aria-label={t('import.label')}>
      {keys.length > 2 && (
        <Checkbox
          label={t('import.all', { count: keys.length })}
          value={
            chosen.length === keys.length || (chosen.length > 0 && 'mixed')
          }
          onChange={(isOn) => onChange(isOn ? keys : [])}
        />
      )}
      {offer.items.map(({ key, name, siteId }) => (
        <Checkbox
          key={key}
          label={siteId ? t('import.already', { name }) : name}
          disabled={Boolean(siteId)}
          value={Boolean(siteId) || chosen.includes(key)}
          onChange={toggle(key)}
        />
      ))}
      <AssumedCountry
        sites={offer.items.filter(({ key }) => chosen.includes(key))}
      />
    </Stack>
  )
}

/** A country decides the radio channels, so a guess at one is said out loud. */
function AssumedCountry({ sites }) {
  const { t } = useTranslation('controllers')
  const guessed = sites.filter((site) => site.assumedCountry)
  if (guessed.length === 0) return null
  return (
    <Text>
      {t('import.assumedCountry', {
        count: guessed.length,
        name: guessed[0].name,
        country: countryName(guessed[0].assumedCountry)
      })}
    </Text>
  )
}

/** The `keys` field. Null, until it is touched, stands for every site not yet imported. */
export function SiteChoices({ offer }) {
  const { t } = useTranslation('controllers')
  const keys = keysToOffer(offer)
  if (keys.length === 0) {
    return (
      <Text>{t(offer.items.length ? 'import.noneLeft' : 'import.none')}</Text>
    )
  }
  return (
    <Field name="keys" label={t('import.label')} hint={t('import.hint')}>
      {({ value, onChange }) => (
        <Choices offer={offer} chosen={value ?? keys} onChange={onChange} />
      )}
    </Field>
  )
}
