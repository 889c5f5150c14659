/** Who may sign up without an invite: nobody, the local network or anyone. */
export const SIGN_UP_POLICIES = ['closed', 'local', 'open']
