import { useTranslation } from 'react-i18next'

import { Chip } from 'components/ui'

const MOST_SHOWN = 8

/** A chip for each of the first names, and one that counts the rest. */
export function NameChips({ names, icon }) {
  const { t } = useTranslation('parts')
  const rest = names.length - MOST_SHOWN
  return (
    <>
      {names.slice(0, MOST_SHOWN).map((name, index) => (
        <Chip key={index} icon={icon} label={name} />
      ))}
      {rest > 0 && <Chip label={t('andMore', { count: rest })} />}
    </>
  )
}
