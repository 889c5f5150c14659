import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useServerConnection } from 'api'
import { CopyBlock, optionsOf, Step } from 'components/common'
import {
  Card,
  Notice,
  Page,
  QueryState,
  Segmented,
  Stack,
  Text
} from 'components/ui'

function TrustSteps({ authorityUrl, fingerprint }) {
  const { t } = useTranslation('phone')
  const [phone, setPhone] = useState('ios')
  return (
    <>
      <Notice title={t('authority.title')}>{t('authority.why')}</Notice>
      <Segmented
        label={t('phone')}
        options={optionsOf(t, 'phones', ['ios', 'android'])}
        value={phone}
        onChange={setPhone}
      />
      <Step number={1} title={t('download')}>
        <Text>{t(`${phone}.download`)}</Text>
        <CopyBlock text={authorityUrl} name={t('authority.link')} />
      </Step>
      <Step number={2} title={t('install')}>
        <Text>{t(`${phone}.install`)}</Text>
      </Step>
      <Step number={3} title={t('compare')}>
        <Text>{t(`${phone}.compare`)}</Text>
        <CopyBlock text={fingerprint} name={t('authority.fingerprint')} />
      </Step>
    </>
  )
}

export default function ConnectPhone() {
  const { t } = useTranslation('phone')
  return (
    <Page title={t('title')} description={t('description')}>
      <QueryState query={useServerConnection()}>
        {({ url, needsAuthority, ...authority }) => (
          <Card style={styles.card}>
            <Stack gap={20}>
              {needsAuthority && <TrustSteps {...authority} />}
              <Step number={needsAuthority ? 4 : 1} title={t('enter')}>
                <CopyBlock text={url} name={t('address')} />
                <Text>{t('enterHelp')}</Text>
              </Step>
            </Stack>
          </Card>
        )}
      </QueryState>
    </Page>
  )
}

const styles = StyleSheet.create({ card: { maxWidth: 760 } })
