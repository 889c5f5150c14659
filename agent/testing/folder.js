import fs from 'node:fs'
import path from 'node:path'
import { findProgram } from '#server/testing/programs.js'
import { boardJson, stockConfig } from './board.js'
import { formatPackage } from '../../simulator/openwrt/uci.js'
import { formatJson } from './ubus-format.js'

export const BUSYBOX = findProgram('busybox')

// All are in OpenWrt's default BusyBox. Anything else is "not found".
const APPLETS =
  `awk cat chmod cmp cp cut du grep gunzip gzip head ln md5sum mkdir
  mktemp mv rm sed sha256sum sort tail tr`.split(/\s+/)

const shellFile = (name) =>
  `#!${BUSYBOX} ash\n${fs.readFileSync(new URL(`shell/${name}.sh`, import.meta.url))}`

/** A device's files, addressed by their paths on the device. */
export function deviceFiles(root) {
  const at = (file) => path.join(root, file)
  return {
    root,
    at,
    exists: (file) => fs.existsSync(at(file)),
    read: (file) => fs.readFileSync(at(file), 'utf8'),
    remove: (file) => fs.rmSync(at(file), { recursive: true, force: true }),
    write(file, text, options) {
      fs.mkdirSync(path.dirname(at(file)), { recursive: true })
      fs.writeFileSync(at(file), text, options)
    },
    /** Every file and link under a folder. */
    list(folder) {
      if (!fs.existsSync(at(folder))) return []
      return fs
        .readdirSync(at(folder), { recursive: true })
        .map((name) => path.join(folder, name))
        .filter((file) => {
          const entry = fs.lstatSync(at(file), { throwIfNoEntry: false })
          return entry && !entry.isDirectory()
        })
        .sort()
    }
  }
}

export function writePrograms(files) {
  files.write('/bin/sh', shellFile('sh'), { mode: 0o755 })
  files.write('/bin/uclient-fetch', shellFile('uclient-fetch'), { mode: 0o755 })
  for (const name of APPLETS) fs.symlinkSync(BUSYBOX, files.at(`/bin/${name}`))
}

const FLASH_FOLDERS = ['/etc', '/lib', '/usr']

export const flashFiles = (files) => FLASH_FOLDERS.flatMap(files.list)

/** As installing its package would. What its service is told goes to the `service` stand-in. */
export function installProgram(files, name) {
  const executable = { mode: 0o755 }
  files.write(`/usr/sbin/${name}`, '', executable)
  files.write(
    `/etc/init.d/${name}`,
    `#!${BUSYBOX} ash\n. "$SITEWAVE_ROOT/etc/profile"\nservice ${name} "$1"\n`,
    executable
  )
}

export function writeFirmware(files, hardware) {
  FLASH_FOLDERS.forEach(files.remove)
  for (const folder of ['/etc/init.d', '/etc/rc.d', '/etc/dropbear']) {
    fs.mkdirSync(files.at(folder), { recursive: true })
  }
  const routerPrograms = hardware.router
    ? ['fw4', 'nft', 'firewall', 'dnsmasq']
    : []
  const programs = ['dropbear', ...routerPrograms]
  for (const name of programs) installProgram(files, name)
  files.write('/etc/profile', shellFile('profile'))
  files.write('/etc/rc.common', shellFile('rc.common'))
  files.write('/etc/board.json', formatJson(boardJson(hardware)))
  files.write('/lib/upgrade/keep.d/base-files', '/etc/config/\n')
  files.write('/lib/functions.sh', '')
  if (hardware.release === '25.12') {
    files.write('/usr/share/ucode/wifi/ap.uc', "comment('Setup interface: ')\n")
  }
  files.write(
    '/lib/functions/system.sh',
    `get_mac_label() { echo ${hardware.serial.toUpperCase()}; }\n`
  )
  for (const [name, sections] of Object.entries(stockConfig(hardware))) {
    files.write(`/etc/config/${name}`, formatPackage(sections))
  }
}

/** As sysupgrade does: new firmware, and only the listed files come back. */
export function upgradeFirmware(files, hardware) {
  const kept = files
    .list('/lib/upgrade/keep.d')
    .flatMap((list) => files.read(list).trim().split('\n'))
  const copy = (from, to) =>
    fs.cpSync(files.at(from), files.at(to), {
      recursive: true,
      verbatimSymlinks: true
    })
  for (const file of kept) copy(file, `/tmp/kept${file}`)
  writeFirmware(files, hardware)
  copy('/tmp/kept', '/')
}
