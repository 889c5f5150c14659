import { StyleSheet } from 'react-native'

import { Button, Row, Text } from 'components/ui'

/** A line under the form, such as "New here? Create an account". */
export const Alternative = ({ question, ...button }) => (
  <Row wrap gap={0} style={styles.centred}>
    {question ? <Text color="muted">{question}</Text> : null}
    <Button small variant="link" {...button} />
  </Row>
)

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } })
