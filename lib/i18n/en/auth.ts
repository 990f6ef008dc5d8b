import type { es } from '../es';

export const auth: typeof es.auth = {
  appName: 'Aldaba',
  tagline: 'Field collections',
  language: 'Language',
  email: 'Email',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  emailInvalid: 'Enter your full email address.',
  passwordRequired: 'Enter your password.',
  switchUser: 'Use another account',
  signIn: {
    title: 'Sign in',
    message: 'Use your work email.',
    submit: 'Sign in',
    restriction: 'For authorized staff only',
  },
  errors: {
    wrong_credentials: 'Wrong credentials. Check your email and password.',
    wrong_password: 'Wrong password.',
    account_disabled: 'Account disabled. Talk to your supervisor.',
    no_connection: 'No connection (offline sign-in only if a session was cached within 72 h).',
    still_offline: 'Still no connection. You can keep working and try again later.',
    clock_set_back: 'The phone’s date was set back. Correct it or find signal to sign in.',
    offline_attempts_exceeded: 'Too many offline attempts. Find signal to sign in.',
    too_many_attempts: 'Too many attempts. Wait a few minutes and try again.',
    server_error: 'The server had a problem. Try again in a moment.',
    storage_error: 'The phone’s storage did not respond. Check that it has space and try again.',
  },
  locked: {
    title: 'Aldaba is locked',
    message: 'Unlock it to continue where you left off.',
    submit: 'Unlock',
  },
  expired: {
    title: 'Your session expired',
    message: 'Your work is still saved. Enter your password to continue.',
    submit: 'Sign in',
  },
  sign_in_requested: {
    title: 'Sign in again',
    message: 'When you have signal, enter your password to send and receive data again.',
    submit: 'Sign in',
  },
  disabled: {
    title: 'Account disabled',
    message:
      'Talk to your supervisor. Unsent work stays on this phone and will be sent once your account is enabled.',
    submit: 'Sign in',
  },
  signInRequired: {
    message: 'You signed in offline. Sync is paused.',
    action: 'Sign in again',
  },
  biometrics: {
    prompt: 'Unlock Aldaba',
    unlock: 'Use fingerprint or face',
    offerTitle: 'Unlock with your fingerprint or face',
    offerMessage:
      'Get back to work without typing your password. Turn it on only if nobody else’s fingerprint or face is set up on this phone.',
    accept: 'Turn on',
    decline: 'Not now',
  },
  storageUnavailable: {
    title: 'We could not open your data',
    message:
      'The phone’s secure storage did not respond. Nothing was erased. Try again or restart the phone.',
  },
  keyLost: {
    title: 'Your data can no longer be read',
    message:
      'The key that protected it is not on this phone, as happens after restoring a backup. What you sent is safe; anything unsent is only on the previous phone.',
    reset: 'Erase and start over',
  },
};
