import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useSavePortLabel } from 'api'
import { Field, FormDialog, TextField } from 'components/form'
import { Row, Touchable } from 'components/ui'
import { radius } from 'theme'
import { inkOn } from './ColorLabel'

// The colors that patch cables come in.
const COLORS = {
  blue: '#2563eb',
  green: '#15803d',
  yellow: '#facc15',
  orange: '#fb923c',
  red: '#dc2626',
  pink: '#f9a8d4',
  purple: '#7e22ce',
  gray: '#64748b'
}

const schema = () =>
  import('#rules/schemas/ports.js').then((rules) => rules.portLabelSchema)

function Swatches({ value, onChange }) {
  const { t } = useTranslation('ports')
  return (
    <Row wrap gap={2} role="radiogroup" aria-label={t('label.color')}>
      {Object.entries(COLORS).map(([name, color]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`colors.${name}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === value && <Check size={18} color={inkOn(color)} />}
          </View>
        </Touchable>
      ))}
    </Row>
  )
}

/** Adds a color label to the site, or edits `label`. */
export function LabelDialog({ siteId, label, onClose }) {
  const { t } = useTranslation('ports')
  const save = useSavePortLabel(siteId)
  const { id, name = '', color = COLORS.blue, revision } = label
  return (
    <FormDialog
      title={t(id ? 'label.edit' : 'label.add')}
      schema={schema}
      defaults={{ name, color }}
      revision={revision}
      onSubmit={(values) => save.mutateAsync({ id, ...values })}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('parts:name')}
        hint={t('label.nameHint')}
        autoFocus
      />
      <Field name="color" label={t('label.color')}>
        {(control) => <Swatches {...control} />}
      </Field>
    </FormDialog>
  )
}

const styles = StyleSheet.create({
  target: { padding: 4, borderRadius: radius.control },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control
  }
})
