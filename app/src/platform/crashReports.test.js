import { once } from 'node:events'
import http from 'node:http'
import { text } from 'node:stream/consumers'
import AsyncStorage from '@react-native-async-storage/async-storage'

import { reportCrash, reportCrashesTo, watchForCrashes } from './crashReports'

// The library starts a timer as it loads, which would keep Jest waiting.
jest.useFakeTimers({
  advanceTimers: true,
  doNotFake: ['nextTick', 'setImmediate', 'setTimeout', 'clearTimeout']
})

test('the real library reports an unhandled error, scrubbed, and shrugs off an outage', async () => {
  const receiver = http.createServer().listen(0, '127.0.0.1')
  await once(receiver, 'listening')
  const dsn = `http://key@127.0.0.1:${receiver.address().port}/1`
  const usualHandler = jest.fn()
  let handler = usualHandler
  globalThis.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (next) => (handler = next)
  }

  await AsyncStorage.setItem('sitewave.sentryDsn', dsn)
  await watchForCrashes()
  const error = new TypeError('"correct horse battery" is not a function')
  handler(error, false)
  const [request, response] = await once(receiver, 'request')
  const body = await text(request)
  response.end('{}')

  const event = JSON.parse(body.split('\n').at(-1))
  expect(event.exception.values).toMatchObject([
    { type: 'TypeError', value: 'is not a function' }
  ])
  expect(body).toContain('app:///crashReports.test.js')
  expect(body).not.toMatch(/correct horse|breadcrumbs|"user"/)
  expect(usualHandler).toHaveBeenCalledWith(error, false)

  receiver.close().closeAllConnections()
  reportCrash(new Error('while nobody listens'))
  expect(await require('@sentry/react-native').flush()).toBe(true)

  reportCrashesTo(null)
  expect(await AsyncStorage.getItem('sitewave.sentryDsn')).toBeNull()
})
