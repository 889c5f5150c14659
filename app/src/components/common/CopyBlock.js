import Check from 'lucide-react-native/icons/check'
import Copy from 'lucide-react-native/icons/copy'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'

import { Button, Text } from 'components/ui'
import { copyText } from 'platform/clipboard'
import { makeStyles, radius } from 'theme'

const CONFIRM_MS = 2000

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
export function CopyBlock({ text, name, lines }) {
  const styles = useStyles()
  return (
    <View style={styles.block}>
      <Text
        variant="mono"
        color="heading"
        selectable
        lines={lines}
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
  text: { flex: 1, ...Platform.select({ web: { wordBreak: 'break-all' } }) }
}))
