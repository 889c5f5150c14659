import ArrowRight from 'lucide-react-native/icons/arrow-right'
import Clock from 'lucide-react-native/icons/clock'
import { useState } from 'react'
import { RANGES } from '#rules/ranges.js'
import { around } from 'components/charts/timeWindow'
import { IconButton, Input, Stack, Text, useToast } from 'components/ui'
import { pinParams } from './address'
import { t } from './words'

/** A time opens the hour around it, with the time pinned; a date opens that day. */
export function JumpToTime({ view, onJump, style }) {
  const toast = useToast()
  const [text, setText] = useState('')
  const [problem, setProblem] = useState(null)

  async function jump() {
    const { readTime } = await import('./typedTimes')
    const time = readTime(text, view.timezone, view.now())
    if (time.problem) return setProblem(time.problem)
    if (time.isFuture) return setProblem(t('jump.future'))

    const { at, end, hasTime } = time
    const window = hasTime
      ? around(at, RANGES['1h'])
      : { from: at, to: Math.min(end, view.now()) }
    view.showWindow(window, { pin: pinParams(hasTime ? at : null) })
    onJump()
  }
  const submit = () => jump().catch(toast.error)

  return (
    <Stack gap={4} style={style}>
      <Input
        label={t('jump.label')}
        placeholder={t('jump.placeholder')}
        icon={Clock}
        value={text}
        invalid={Boolean(problem)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={(typed) => {
          setText(typed)
          setProblem(null)
        }}
        onSubmitEditing={submit}
        after={
          text ? (
            <IconButton
              label={t('jump.go')}
              icon={ArrowRight}
              onPress={submit}
            />
          ) : null
        }
      />
      {problem && (
        <Text variant="small" color="error" role="alert">
          {problem}
        </Text>
      )}
    </Stack>
  )
}
