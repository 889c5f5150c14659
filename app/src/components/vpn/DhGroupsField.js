import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { DH_GROUPS, isWeakGroup } from '#rules/vpn.js'
import { Field } from 'components/form'
import { Button, IconButton, Row, Select, Stack } from 'components/ui'

/** One picker for each chosen group, the preferred one first. */
function Pickers({ value: chosen, onChange, noteId }) {
  const { t } = useTranslation('vpn')
  const unchosen = DH_GROUPS.filter((group) => !chosen.includes(group))
  const next = unchosen.find((group) => !isWeakGroup(group)) ?? unchosen[0]
  const optionsBeside = (own) =>
    DH_GROUPS.filter((group) => group === own || unchosen.includes(group)).map(
      (group) => ({ value: group, label: t(`dh.names.${group}`) })
    )
  return (
    <Stack gap={8}>
      {chosen.map((group, index) => (
        <Row key={index}>
          <Select
            label={t('dh.numbered', { number: index + 1 })}
            options={optionsBeside(group)}
            value={group}
            onChange={(picked) =>
              onChange(chosen.map((one) => (one === group ? picked : one)))
            }
            aria-describedby={noteId}
            style={styles.fill}
          />
          {chosen.length > 1 && (
            <IconButton
              icon={X}
              color="muted"
              label={t('dh.remove', { group })}
              onPress={() => onChange(chosen.filter((one) => one !== group))}
            />
          )}
        </Row>
      ))}
      {next && (
        <Button
          small
          variant="outline"
          icon={Plus}
          label={t('dh.add')}
          onPress={() => onChange([...chosen, next])}
          style={styles.ownWidth}
        />
      )}
    </Stack>
  )
}

export function DhGroupsField() {
  const { t } = useTranslation('vpn')
  const hasWeak = useWatch({ name: 'dhGroups' }).some(isWeakGroup)
  return (
    <Field
      name="dhGroups"
      label={t('dh.label')}
      hint={t(hasWeak ? 'dh.weakHint' : 'dh.hint')}
    >
      {(control) => <Pickers {...control} />}
    </Field>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ownWidth: { alignSelf: 'flex-start' }
})
