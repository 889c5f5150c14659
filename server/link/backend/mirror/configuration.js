// Takes a site's configuration from its controller: all of it at an import, and after an
// upgrade the features that are new to this end.
import { recordAudit } from '#server/accounts/audit/record.js'
import {
  FEATURES,
  mergeConfigurations,
  withoutUnchosen
} from '../../messages/features.js'
import { changeConfiguration } from '../../stored-configuration.js'

export const sharedWith = (features) =>
  [...features].filter((feature) => FEATURES.has(feature))

/** Returns the features whose values this end now holds. */
export async function importConfiguration(copy, { configuration, features }) {
  const { db, site, controller, ids, now } = copy
  const theirs = new Set(features)
  // What we cannot hold stays on site alone.
  const given = mergeConfigurations({}, ids.inward.all(configuration), theirs)
  await changeConfiguration(copy, site.id, (own) =>
    mergeConfigurations(own, given, theirs)
  )
  await db('sites').where({ id: site.id }).update({ mirroredAt: now })
  if (site.mirroredAt) {
    await recordAudit(copy, {
      actor: { name: controller.name },
      action: 'site.import',
      target: site.name,
      detail: { controller: controller.name }
    })
  }
  return sharedWith(theirs)
}

/** The same, for the features beyond those `imported`. Edits that are waiting stay. */
export async function importNewFeatures(copy, answer, imported) {
  const theirs = copy.ids.inward.all(answer.configuration)
  await changeConfiguration(copy, copy.site.id, (own) =>
    mergeConfigurations(theirs, withoutUnchosen(own, imported), imported)
  )
  return sharedWith(new Set([...imported, ...answer.features]))
}
