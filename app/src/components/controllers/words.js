import { formatAddress } from '#rules/controller-address.js'
import { joined } from 'components/common'
import { formatDuration, formatTime } from 'components/ui'

export const STATUS_TONES = {
  online: 'success',
  offline: 'error',
  unauthorized: 'warning'
}

export const productWords = (t, product) =>
  product && t(`controllers:products.${product}`, { defaultValue: product })

/** What a sentence calls a controller's product, as in "Change it in UniFi". */
export const brandOf = (t, controller) =>
  t('controllers:brand', { context: controller?.product })

export const whereWords = (t, controller) =>
  joined(productWords(t, controller.product), formatAddress(controller))

/** A controller belongs to no one site, so its times are the reader's own. */
export const timeWords = (at) => formatTime(at, undefined, 'zoned')

export const sinceWords = (t, since) =>
  t('since', {
    duration: formatDuration(Date.now() - new Date(since)),
    time: timeWords(since)
  })
