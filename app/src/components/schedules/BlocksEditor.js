import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { blocksOf, rangesOf } from '#rules/schedule.js'
import { repeatedBlockSchema } from '#rules/schemas/schedule.js'
import { validate } from '#rules/validate.js'
import { Chips } from 'components/form'
import {
  Button,
  Checkbox,
  IconButton,
  Input,
  Row,
  Stack,
  Text
} from 'components/ui'
import { makeStyles, radius } from 'theme'
import { WeekPainter } from './WeekPainter'
import { dayName, DAYS_FROM_MONDAY, repeatsOf } from './words'

const EVERY_NIGHT = {
  days: DAYS_FROM_MONDAY,
  start: '22:00',
  end: '06:00',
  crossesMidnight: true
}

/** A repeat with no days becomes a block with none, which stops the save. */
const blocksOfRepeat = ({ days, ...times }) =>
  days.length ? days.map((day) => ({ day, ...times })) : [times]

function RepeatFields({ number, repeat, errors, onChange, onRemove }) {
  const { t } = useTranslation('schedules')
  const styles = useStyles()
  const set = (field) => (value) => onChange({ ...repeat, [field]: value })
  const timeInput = (field) => (
    <Stack gap={4} style={styles.time}>
      <Text variant="small">{t(`form.${field}`)}</Text>
      <Input
        label={t(`form.${field}`)}
        value={repeat[field]}
        onChangeText={set(field)}
        invalid={Boolean(errors?.[field])}
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
      />
    </Stack>
  )
  return (
    <View
      role="group"
      aria-label={t('form.block', { number })}
      style={styles.repeat}
    >
      <Chips
        label={t('form.days')}
        options={DAYS_FROM_MONDAY.map((day) => ({
          value: day,
          label: dayName(day)
        }))}
        value={repeat.days}
        onChange={set('days')}
      />
      <Row wrap gap={12} style={styles.times}>
        {timeInput('start')}
        {timeInput('end')}
        <Checkbox
          label={t('form.crossesMidnight')}
          value={repeat.crossesMidnight}
          onChange={set('crossesMidnight')}
        />
        <View style={styles.end}>
          <IconButton
            icon={Trash}
            color="muted"
            label={t('form.removeBlock', { number })}
            onPress={onRemove}
          />
        </View>
      </Row>
      {errors && (
        <Text variant="small" color="error" aria-live="polite">
          {Object.values(errors)[0]}
        </Text>
      )}
    </View>
  )
}

/** A schedule's blocks, both as a week to paint and as times to type. */
export function BlocksEditor({ value, onChange, ref }) {
  const { t } = useTranslation('schedules')
  const styles = useStyles()
  // Rows stay as they were typed, until the blocks are changed some other way.
  const [typed, setTyped] = useState([])
  const isAsTyped =
    JSON.stringify(typed.flatMap(blocksOfRepeat)) === JSON.stringify(value)
  const repeats = isAsTyped ? typed : repeatsOf(value)
  const checks = repeats.map((repeat) => validate(repeatedBlockSchema, repeat))
  const soundBlocks = checks
    .filter(({ fields }) => !fields)
    .flatMap((check) => blocksOfRepeat(check.value))

  function setRepeats(next) {
    setTyped(next)
    onChange(next.flatMap(blocksOfRepeat))
  }
  const replace = (index, replacements) =>
    setRepeats(
      repeats.flatMap((one, at) => (at === index ? replacements : one))
    )
  const paint = (ranges) =>
    setRepeats([
      ...repeatsOf(blocksOf(ranges)),
      ...repeats.filter((_, index) => checks[index].fields)
    ])

  return (
    <Stack>
      <WeekPainter ref={ref} ranges={rangesOf(soundBlocks)} onChange={paint} />
      {repeats.map((repeat, index) => (
        <RepeatFields
          key={index}
          number={index + 1}
          repeat={repeat}
          errors={checks[index].fields}
          onChange={(edited) => replace(index, [edited])}
          onRemove={() => replace(index, [])}
        />
      ))}
      <Button
        variant="outline"
        icon={Plus}
        label={t('form.addBlock')}
        onPress={() => setRepeats([...repeats, EVERY_NIGHT])}
        style={styles.add}
      />
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  repeat: {
    gap: 8,
    padding: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card
  },
  times: { alignItems: 'flex-end' },
  time: { width: 104 },
  end: { marginLeft: 'auto' },
  add: { alignSelf: 'flex-start' }
}))
