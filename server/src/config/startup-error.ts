/** A fault in the deployment. Entry points print its one-line message without a stack trace. */
export class StartupError extends Error {}
