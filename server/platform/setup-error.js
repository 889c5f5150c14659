/** A fault that the operator can repair. It is printed without a stack trace. */
export class SetupError extends Error {}
