// These now serve any product that is polled.
export const up = (db) =>
  db.schema
    .renameTable('unifi_sites', 'polled_sites')
    .renameTable('unifi_wlans', 'polled_wlans')
    .renameTable('unifi_switched_off', 'polled_switched_off')

export { irreversible as down } from '../columns.js'
