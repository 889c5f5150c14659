import { useCallback, useEffect, useEffectEvent, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { validate } from '#rules/validate.js'
import { errorText, useQuestion } from 'components/ui'
import { useLeaveGuard } from 'navigation'

// The server checks everything again, so a schema that cannot be fetched only delays the errors.
const tryToLoad = async (schema) => schema?.().catch(() => null)

const asFormErrors = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, message]) => [
      name,
      { type: 'rule', message }
    ])
  )

async function check(values, schema, context) {
  const rules = await tryToLoad(schema)
  const { value, fields } = rules
    ? validate(rules, values, context)
    : { value: values }
  return fields
    ? { values: {}, errors: asFormErrors(fields) }
    : { values: value, errors: {} }
}

const isSame = (a, b) => JSON.stringify(a ?? '') === JSON.stringify(b ?? '')

function useDiscardGuard(hasEdits) {
  const { t } = useTranslation()
  const [ask, question] = useQuestion()
  const askToDiscard = useCallback(
    () =>
      ask({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
        danger: true
      }),
    [ask, t]
  )
  useLeaveGuard(hasEdits, askToDiscard)
  return { ask, question, mayDiscard: async () => !hasEdits || askToDiscard() }
}

/** The behaviour behind Form and FormDialog, which describes the options. */
export function useEditor({
  schema,
  context,
  defaults,
  revision,
  warningFor,
  onSubmit,
  onSaved,
  guarded = true
}) {
  const form = useForm({
    defaultValues: defaults,
    resolver: (values) => check(values, schema, context)
  })
  const { isDirty, isSubmitting, dirtyFields, defaultValues } = form.formState
  // Name to label, for the fields on screen.
  const [labels] = useState(() => new Map())
  // The revision that the edits started from, however often the item is polled meanwhile.
  const [baseRevision, setBaseRevision] = useState(revision)
  const [failure, setFailure] = useState(null)
  const [clash, setClash] = useState(null)
  const guard = useDiscardGuard(guarded && isDirty && !isSubmitting)

  const preloadSchema = useEffectEvent(() => tryToLoad(schema))
  useEffect(() => {
    if (isDirty) preloadSchema()
  }, [isDirty])

  /** Fields that this person left alone take the other editor's values. */
  function mergeWith(current) {
    const theirs = Object.keys(defaultValues)
      .filter(
        (name) => name in current && !isSame(current[name], defaultValues[name])
      )
      .map((name) => [name, current[name] ?? ''])
    const mine = Object.keys(dirtyFields).map((name) => [
      name,
      form.getValues(name)
    ])
    form.reset({ ...defaultValues, ...Object.fromEntries(theirs) })
    mine.forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true })
    )
    setBaseRevision(current.revision)
    setClash(
      theirs
        .filter(([name]) => labels.has(name))
        .map(([name, value]) => ({ name, label: labels.get(name), value }))
    )
  }

  function showRefusal(error) {
    if (error.status === 409 && error.current) return mergeWith(error.current)
    const faulty = [...labels.keys()].filter((name) => error.fields?.[name])
    faulty.forEach((name, index) =>
      form.setError(
        name,
        { type: 'server', message: error.fields[name] },
        { shouldFocus: index === 0 }
      )
    )
    if (faulty.length === 0) setFailure(errorText(error))
  }

  async function save(values) {
    const warning = warningFor?.(values)
    if (warning && !(await guard.ask(warning))) return
    let saved
    try {
      saved = await onSubmit(
        baseRevision == null ? values : { ...values, revision: baseRevision }
      )
    } catch (error) {
      return showRefusal(error)
    }
    setBaseRevision(saved?.revision)
    form.reset(form.getValues())
    onSaved?.()
  }

  function showErrorsWithoutField(errors) {
    setFailure(
      Object.entries(errors).find(([name]) => !labels.has(name))?.[1].message
    )
  }

  function submit() {
    if (isSubmitting) return
    setFailure(null)
    setClash(null)
    form.handleSubmit(save, showErrorsWithoutField)()
  }

  return { form, labels, submit, isSubmitting, failure, clash, ...guard }
}
