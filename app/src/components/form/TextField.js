import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useContext, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton, Input } from 'components/ui'
import { Field } from './Field'
import { EditorContext } from './Form'

const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off'
}

/** The keyboard, and what a password manager should offer. 'secret' is a password that is not the person's own. */
const KINDS = {
  text: { autoComplete: 'off' },
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'username' },
  password: { ...VERBATIM, autoComplete: 'current-password', isSecret: true },
  newPassword: { ...VERBATIM, autoComplete: 'new-password', isSecret: true },
  secret: { ...VERBATIM, isSecret: true },
  code: VERBATIM,
  // It may start from a list. Enter starts a new line here, and does not submit.
  lines: { ...VERBATIM, multiline: true, onSubmitEditing: undefined },
  url: { ...VERBATIM, inputMode: 'url' },
  number: { ...VERBATIM, inputMode: 'numeric' }
}

export function TextField({ name, label, hint, kind = 'text', ...props }) {
  const { t } = useTranslation()
  const { submit } = useContext(EditorContext)
  const [isRevealed, setRevealed] = useState(false)
  const { isSecret, ...keyboard } = KINDS[kind]
  const reveal = isSecret && (
    <IconButton
      label={t(isRevealed ? 'form.conceal' : 'form.reveal')}
      icon={isRevealed ? EyeOff : Eye}
      color="muted"
      onPress={() => setRevealed(!isRevealed)}
    />
  )
  return (
    <Field name={name} label={label} hint={hint}>
      {({ value, onChange, ref, invalid, noteId }) => (
        <Input
          ref={ref}
          label={label}
          value={[value].flat().join('\n')}
          onChangeText={onChange}
          onSubmitEditing={submit}
          blurOnSubmit={false}
          invalid={invalid}
          aria-describedby={noteId}
          secureTextEntry={isSecret && !isRevealed}
          after={reveal}
          {...keyboard}
          {...props}
        />
      )}
    </Field>
  )
}
