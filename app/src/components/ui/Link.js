import { StyleSheet } from 'react-native'

import { linkProps } from 'navigation'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** Words become a text link; anything else becomes a block that is a link. */
export function Link({ to, params, label, onFollow, style, ...props }) {
  const link = { ...linkProps(to, params, onFollow), 'aria-label': label }
  if (typeof props.children !== 'string') {
    return <Touchable {...link} style={style} {...props} />
  }
  return (
    <Text color="link" {...link} style={[styles.words, style]} {...props} />
  )
}

const styles = StyleSheet.create({ words: { fontWeight: '500' } })
