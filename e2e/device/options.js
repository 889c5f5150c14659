import { Command, InvalidArgumentError } from 'commander'

const commaList = (text) => text.split(',').map((name) => name.trim())

const matching = (pattern, advice) => (text) => {
  if (!pattern.test(text)) throw new InvalidArgumentError(advice)
  return text
}

const domain = matching(/^\w[\w-]*(\.[\w-]+)+$/, 'It must be a domain.')

export function readOptions(stepNames) {
  const command = new Command('npm run test:device --')
    .description('Checks Sitewave against a real OpenWrt device and station.')
    .requiredOption(
      '--device <command>',
      "reaches the device as root, such as 'ssh root@192.168.1.1'"
    )
    .requiredOption(
      '--station <command>',
      "reaches a Linux computer with Wi-Fi as root, such as 'ssh root@laptop'"
    )
    .option(
      '--interface <name>',
      "the station's Wi-Fi interface",
      matching(/^[\w.-]+$/, 'It must be a name such as wlan0.'),
      'wlan0'
    )
    .option('--listen <address>', 'address of the controller port; else all')
    .option('--port <port>', "controller port; else the URL's, or a free one")
    .option(
      '--url <url>',
      "by which the device calls that port; else this computer's LAN address",
      matching(/^https:\/\/[^/]+\/?$/, 'It must be https://HOST:PORT.')
    )
    .option(
      '--country <code>',
      "for the radios; else the device's own, or US",
      matching(/^[A-Z]{2}$/, 'It must be two capital letters, such as DE.')
    )
    .option('--blocked-domain <domain>', 'to filter', domain, 'example.com')
    .option('--other-domain <domain>', 'to let pass', domain, 'example.org')
    .option('--only <steps>', `some of ${stepNames.join(',')}`, commaList)
    .parse()
  const options = command.opts()
  const unknown = options.only?.find((name) => !stepNames.includes(name))
  if (unknown !== undefined) {
    command.error(`error: --only takes some of ${stepNames.join(',')}`)
  }
  return options
}
