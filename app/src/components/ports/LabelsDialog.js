import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { usePortLabels, useRemovePortLabel } from 'api'
import { AddButton, ItemControls } from 'components/common'
import { Dialog, QueryState, Row, Stack, Text } from 'components/ui'
import { ColorLabel } from './ColorLabel'
import { LabelDialog } from './LabelDialog'

function LabelRow({ label, onEdit }) {
  const { t } = useTranslation('ports')
  const remove = useRemovePortLabel()

  return (
    <Row gap={4} role="listitem">
      <View style={styles.fill}>
        <ColorLabel label={label} />
      </View>
      <ItemControls
        name={label.name}
        onEdit={onEdit}
        remove={() => remove.mutateAsync(label.id)}
        removeWarning={t('labels.removeWarning')}
      />
    </Row>
  )
}

/** The color labels of a site, which all its devices share. */
export function LabelsDialog({ siteId, onClose }) {
  const { t } = useTranslation('ports')
  const query = usePortLabels(siteId)
  const [edited, setEdited] = useState(null)
  return (
    <Dialog
      title={t('labels.title')}
      onClose={onClose}
      footer={
        <AddButton label={t('label.add')} onPress={() => setEdited({})} />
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
