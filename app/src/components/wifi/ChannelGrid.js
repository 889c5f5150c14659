import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { isPsc } from '#rules/channels.js'
import { Button, Row, Stack, Text, Touchable } from 'components/ui'
import { makeStyles, radius, TOUCH_SIZE } from 'theme'

/** The 6 GHz channels that automatic selection may use, out of the `legal` ones. */
export function ChannelGrid({ label, legal, value: chosen, onChange, ref }) {
  const { t } = useTranslation('wifi')
  const styles = useStyles()
  // Built from `legal`, which drops any channel left over from the site's former country.
  const toggle = (toggled) =>
    onChange(
      legal.filter(
        (channel) => chosen.includes(channel) !== (channel === toggled)
      )
    )
  const presets = { psc: legal.filter(isPsc), all: legal, none: [] }

  return (
    <Stack gap={8}>
      <View role="group" aria-label={label} style={styles.grid}>
        {legal.map((channel, index) => {
          const isChosen = chosen.includes(channel)
          const ink = isChosen ? 'onPrimary' : 'text'
          return (
            <Touchable
              key={channel}
              ref={index === 0 ? ref : undefined}
              role="checkbox"
              aria-checked={isChosen}
              aria-label={t(
                isPsc(channel) ? 'channels.namePsc' : 'channels.name',
                { channel }
              )}
              onPress={() => toggle(channel)}
              style={[styles.chip, isPsc(channel) && styles.psc]}
            >
              {isChosen && <View style={styles.chosen} />}
              <Text
                variant={isChosen ? 'strong' : 'body'}
                color={ink}
                style={styles.number}
              >
                {channel}
              </Text>
              {isPsc(channel) && (
                <Text variant="eyebrow" color={ink} style={styles.mark}>
                  {t('channels.mark')}
                </Text>
              )}
            </Touchable>
          )
        })}
      </View>
      <Row wrap>
        {Object.entries(presets).map(([name, channels]) => (
          <Button
            key={name}
            small
            variant="outline"
            label={t(`channels.${name}`)}
            onPress={() => onChange(channels)}
          />
        ))}
      </Row>
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    minWidth: 46,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: radius.control
  },
  psc: { borderColor: colors.primary },
  chosen: { position: 'absolute', inset: 0, backgroundColor: colors.primary },
  number: { lineHeight: 18 },
  mark: { lineHeight: 13 }
}))
