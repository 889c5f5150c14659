import { SITE_EDITS } from '#rules/roles.js'

/** For each permission that a site cannot use, the sentence that says why. */
export function limitsOf(site, controller, driver) {
  if (site.managedFrom) {
    const reason = `This site is managed from ${site.managedFrom}. Change it there, or unlink this controller in Settings.`
    return Object.fromEntries(SITE_EDITS.map((edit) => [edit, reason]))
  }
  return driver?.limits(controller, site) ?? {}
}
