import { createContext } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button, Dialog, ErrorNotice, Notice, Stack } from 'components/ui'
import { useOnline } from 'store'
import { TOUCH_SIZE, useLayout } from 'theme'
import { Clash } from './Clash'
import { FormElement } from './FormElement'
import { useEditor } from './useEditor'

export const EditorContext = createContext(null)

const Fields = ({ editor, children }) => (
  <FormProvider {...editor.form}>
    <EditorContext value={editor}>
      <FormElement onSubmit={editor.submit}>
        <Stack gap={16}>{children}</Stack>
      </FormElement>
      {editor.question}
    </EditorContext>
  </FormProvider>
)

/** Why a save failed sits by the button, where the person is looking. */
function Ending({ editor, label, style }) {
  const { t } = useTranslation()
  const isOnline = useOnline()
  return (
    <Stack>
      {editor.clash && <Clash changes={editor.clash} />}
      {!isOnline && <Notice tone="warning">{t('form.offline')}</Notice>}
      {isOnline && <ErrorNotice error={editor.failure} />}
      <Button
        edits
        label={label ?? t('save')}
        busy={editor.isSubmitting}
        onPress={editor.submit}
        style={style}
      />
    </Stack>
  )
}

/**
 * schema      loads the joi schema: `() => import('#rules/schemas/x.js').then(...)`
 * context     what the schema's rules need to know, such as the site's country
 * defaults    a starting value for every field
 * revision    of the item being edited; it is sent along, and a 409 is explained
 * warningFor  gets the cleaned values, and may return a question that saving needs a yes to
 * onSubmit    gets the cleaned values; a refusal that it throws is shown in the form
 * guarded     false where losing the typing needs no question
 */
export function Form({ submitLabel, wideButton, children, ...options }) {
  const editor = useEditor(options)
  const { isPhone } = useLayout()
  const buttonStyle = wideButton
    ? styles.wideButton
    : !isPhone && styles.ownWidth
  return (
    <Fields editor={editor}>
      {children}
      <Ending editor={editor} label={submitLabel} style={buttonStyle} />
    </Fields>
  )
}

/** A Form in a Dialog, which closes after saving unless it `staysOpen`. Render it only while it is open. */
export function FormDialog({
  title,
  wide,
  staysOpen,
  onClose,
  submitLabel,
  children,
  ...options
}) {
  const editor = useEditor({
    ...options,
    onSaved: staysOpen ? undefined : onClose
  })
  async function close() {
    if (await editor.mayDiscard()) onClose()
  }
  return (
    <Dialog
      title={title}
      wide={wide}
      onClose={close}
      footer={
        <Ending editor={editor} label={submitLabel} style={styles.wideButton} />
      }
    >
      <Fields editor={editor}>{children}</Fields>
    </Dialog>
  )
}

const styles = StyleSheet.create({
  wideButton: { minHeight: TOUCH_SIZE },
  ownWidth: { alignSelf: 'flex-start' }
})
