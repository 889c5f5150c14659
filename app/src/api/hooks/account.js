import { api } from '../resources'
import { KEPT_OFFLINE, useRead, useWrite } from './base'

export const useServer = (options) =>
  useRead(['server', 'about'], () => api.server.describe(), options)

export const useServerConnection = () =>
  useRead(['server', 'connection'], () => api.server.connection())

export const useServerSettings = () =>
  useRead(['server', 'settings'], () => api.server.settings())

export const useUpdateServerSettings = () =>
  useWrite(api.server.updateSettings, ['server'])

export const useServerLink = () =>
  useRead(['server', 'link'], () => api.server.link(), { live: true })

export const useCreatePairingCode = () =>
  useWrite(api.server.createPairingCode, [])

export const useUnlink = () => useWrite(api.server.unlink, ['server', 'sites'])

export const useMe = (options) =>
  useRead(['me'], () => api.me.get(), { meta: KEPT_OFFLINE, ...options })

export const useUpdateMe = () => useWrite(api.me.update, ['me', 'members'])

export const useChangePassword = () =>
  useWrite(api.me.changePassword, ['sessions'])

export const useSessions = () => useRead(['sessions'], () => api.me.sessions())

export const useCreateToken = () => useWrite(api.me.createToken, ['sessions'])

export const useRevokeSession = () =>
  useWrite(api.me.revokeSession, ['sessions'])

const ACCESS = ['members', 'me', 'sites']

export const useMembers = (accountId) =>
  useRead(['members', accountId], () => api.members.list(accountId))

export const useUpdateMember = (accountId) =>
  useWrite(
    ({ id, ...access }) => api.members.update(accountId, id, access),
    ACCESS
  )

export const useRemoveMember = (accountId) =>
  useWrite((id) => api.members.remove(accountId, id), ACCESS)

export const useCreateResetLink = (accountId) =>
  useWrite((id) => api.members.createResetLink(accountId, id), [])

export const useInvites = (accountId) =>
  useRead(['invites', accountId], () => api.invites.list(accountId))

export const useCreateInvite = (accountId) =>
  useWrite((access) => api.invites.create(accountId, access), ['invites'])

export const useRevokeInvite = () => useWrite(api.invites.revoke, ['invites'])

export const useAcceptInvite = () => useWrite(api.invites.accept, ACCESS)
