import Check from 'lucide-react-native/icons/check'
import Copy from 'lucide-react-native/icons/copy'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'

import { Button, Text } from 'components/ui'
import { copyText } from 'platform/clipboard'
import { makeStyles, radius, useLayout } from 'theme'

const CONFIRM_MS = 2000
const FITS_BESIDE_BUTTON = 24

/** `name` says what is copied, for screen readers. */
export function CopyButton({ text, name }) {
  const { t } = useTranslation('parts')
  const [isCopied, setCopied] = useState(false)

  useEffect(() => {
    if (!isCopied) return undefined
    const timer = setTimeout(() => setCopied(false), CONFIRM_MS)
    return () => clearTimeout(timer)
  }, [isCopied])

  const word = t(isCopied ? 'copied' : 'copy')
  return (
    <Button
      small
      variant="outline"
      icon={isCopied ? Check : Copy}
      label={word}
      aria-label={`${word}: ${name}`}
      onPress={() => {
        copyText(text)
        setCopied(true)
      }}
    />
  )
}

/** Text that is meant to be pasted somewhere else. */
export function CopyBlock({ text, name }) {
  const styles = useStyles()
  const isStacked = useLayout().isPhone && text.length > FITS_BESIDE_BUTTON
  return (
    <View style={[styles.block, isStacked && styles.stacked]}>
      <Text
        variant="mono"
        color="heading"
        selectable
        testID={name}
        style={styles.text}
      >
        {text}
      </Text>
      <CopyButton text={text} name={name} />
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    paddingLeft: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.inset
  },
  stacked: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 8,
    padding: 12
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    ...Platform.select({ web: { wordBreak: 'break-all' } })
  }
}))
