/** A device without Dropbear has nowhere to put a key, and says so in its abilities. */
export const sshKeyEntries = ({ sshKeys = [] }, { facts }) =>
  facts.installed?.includes('dropbear')
    ? sshKeys.map((authorizedKey) => ({ authorizedKey }))
    : []
