import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { usePortLabels, useRemovePortLabel } from 'api'
import {
  Button,
  Dialog,
  errorText,
  IconButton,
  Notice,
  QueryState,
  Row,
  Stack,
  Text
} from 'components/ui'
import { ColorLabel } from './ColorLabel'
import { LabelDialog } from './LabelDialog'

function LabelRow({ label, onEdit, onRemove }) {
  const { t } = useTranslation('ports')
  const { name } = label
  return (
    <Row gap={4} role="listitem">
      <View style={styles.fill}>
        <ColorLabel label={label} />
      </View>
      <IconButton
        edits
        icon={Pencil}
        label={t('labels.edit', { name })}
        onPress={onEdit}
      />
      <IconButton
        edits
        icon={Trash}
        color="muted"
        label={t('labels.remove', { name })}
        onPress={onRemove}
      />
    </Row>
  )
}

/** The color labels of a site, which all its devices share. */
export function LabelsDialog({ siteId, onClose }) {
  const { t } = useTranslation('ports')
  const query = usePortLabels(siteId)
  const remove = useRemovePortLabel()
  const [edited, setEdited] = useState(null)
  return (
    <Dialog
      title={t('labels.title')}
      onClose={onClose}
      footer={
        <Stack>
          {remove.error && (
            <Notice tone="error">{errorText(remove.error)}</Notice>
          )}
          <Button
            edits
            icon={Plus}
            label={t('label.add')}
            onPress={() => setEdited({})}
          />
        </Stack>
      }
    >
      <Text color="muted">{t('labels.help')}</Text>
      <QueryState query={query}>
        {({ items }) =>
          items.length > 0 && (
            <Stack gap={0} role="list">
              {items.map((label) => (
                <LabelRow
                  key={label.id}
                  label={label}
                  onEdit={() => setEdited(label)}
                  onRemove={() => remove.mutate(label.id)}
                />
              ))}
            </Stack>
          )
        }
      </QueryState>
      {edited && (
        <LabelDialog
          siteId={siteId}
          label={edited}
          onClose={() => setEdited(null)}
        />
      )}
    </Dialog>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
