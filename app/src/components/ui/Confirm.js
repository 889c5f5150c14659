import { createContext, useCallback, useContext, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button } from './Button'
import { DialogFrame } from './DialogFrame'
import { Row } from './layout'
import { Text } from './Text'

function Question({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  onAnswer
}) {
  const { t } = useTranslation()
  const decline = () => onAnswer(false)
  return (
    <DialogFrame title={title} onClose={decline}>
      {message ? <Text>{message}</Text> : null}
      <Row wrap style={styles.answers}>
        <Button
          variant="outline"
          label={cancelLabel ?? t('cancel')}
          onPress={decline}
        />
        <Button
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => onAnswer(true)}
        />
      </Row>
    </DialogFrame>
  )
}

/** Returns `[ask, dialog]`. Render `dialog` inside any that is open: iOS shows a second modal only as a child of the first. */
export function useQuestion() {
  const [asked, setAsked] = useState(null)
  const ask = useCallback(
    (question) => new Promise((resolve) => setAsked({ question, resolve })),
    []
  )
  function answer(isYes) {
    setAsked(null)
    asked.resolve(isYes)
  }
  return [ask, asked && <Question {...asked.question} onAnswer={answer} />]
}

export const ConfirmContext = createContext(null)

export function ConfirmProvider({ children }) {
  const [ask, dialog] = useQuestion()
  return (
    <ConfirmContext value={ask}>
      {children}
      {dialog}
    </ConfirmContext>
  )
}

/** `await confirm({ title, message, confirmLabel, danger })` is true for yes. */
export const useConfirm = () => useContext(ConfirmContext)

const styles = StyleSheet.create({ answers: { justifyContent: 'flex-end' } })
