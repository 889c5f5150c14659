import { StyleSheet } from 'react-native'

import { RingIcon, Row, Stack, Text } from 'components/ui'
import { ItemControls } from './ItemControls'
import { ListRow } from './ListRow'

/** One thing in a flush Card, with `children` under its name and its ItemControls. With no `onEdit` it is for reading only. */
export function ItemRow({ icon, tone, name, children, ...controls }) {
  return (
    <ListRow
      role="group"
      aria-label={name}
      after={controls.onEdit && <ItemControls name={name} {...controls} />}
    >
      <Row gap={12}>
        <RingIcon icon={icon} tone={tone} />
        <Stack gap={2} style={styles.fill}>
          <Text variant="strong">{name}</Text>
          {children}
        </Stack>
      </Row>
    </ListRow>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1, minWidth: 0 } })
