import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useTranslation } from 'react-i18next'
import CountryModal from 'react-native-country-picker-modal'

import { COUNTRY_CODES } from '#rules/countries.js'
import { Icon, Text, Touchable } from 'components/ui'
import { makeStyles, radius, TOUCH_SIZE, useTheme } from 'theme'
import { countryName } from './places'

export function CountryPicker({ label, value, onChange, invalid, ref }) {
  const { t } = useTranslation('sites')
  const { colors } = useTheme()
  const styles = useStyles()
  const chosen = value ? countryName(value) : t('form.chooseCountry')
  return (
    <CountryModal
      // React 19 ignores the package's defaults, and without withEmoji it fetches its list from the web.
      withEmoji
      withFlag
      withModal
      withFilter
      withCloseButton
      countryCodes={COUNTRY_CODES}
      modalProps={{ animationType: 'slide' }}
      filterProps={{
        placeholder: t('form.findCountry'),
        'aria-label': t('form.findCountry')
      }}
      theme={{
        backgroundColor: colors.card,
        onBackgroundTextColor: colors.heading,
        primaryColorVariant: colors.border,
        filterPlaceholderTextColor: colors.muted,
        itemHeight: 48
      }}
      onSelect={({ cca2 }) => onChange(cca2)}
      renderFlagButton={({ onOpen }) => (
        <Touchable
          ref={ref}
          aria-label={label}
          aria-valuetext={chosen}
          onPress={onOpen}
          style={[styles.opener, invalid && styles.invalid]}
        >
          <Text color="heading" lines={1}>
            {chosen}
          </Text>
          <Icon as={ChevronDown} size={16} />
        </Touchable>
      )}
    />
  )
}

const useStyles = makeStyles((colors) => ({
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.field,
    borderRadius: radius.control
  },
  invalid: { borderColor: colors.errorMark }
}))
