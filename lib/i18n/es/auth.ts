export const auth = {
  appName: 'Aldaba',
  tagline: 'Cobranza en campo',
  language: 'Idioma',
  email: 'Correo',
  password: 'Contraseña',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  emailInvalid: 'Escribe tu correo completo.',
  passwordRequired: 'Escribe tu contraseña.',
  switchUser: 'Usar otra cuenta',
  signIn: {
    title: 'Inicia sesión',
    message: 'Usa tu correo de trabajo.',
    submit: 'Entrar',
    restriction: 'Uso exclusivo del personal autorizado',
  },
  errors: {
    wrong_credentials: 'Correo o contraseña incorrectos.',
    wrong_password: 'Contraseña incorrecta.',
    account_disabled: 'Cuenta desactivada. Habla con tu supervisor.',
    no_connection:
      'Sin conexión. Solo puedes entrar sin señal si iniciaste sesión aquí en las últimas 72 h.',
    still_offline: 'Sigues sin conexión. Puedes seguir trabajando e intentarlo más tarde.',
    clock_set_back: 'La fecha del teléfono se atrasó. Corrígela o busca señal para entrar.',
    offline_attempts_exceeded: 'Demasiados intentos sin conexión. Busca señal para entrar.',
    too_many_attempts: 'Demasiados intentos. Espera unos minutos y vuelve a intentar.',
    server_error: 'El servidor tuvo un problema. Intenta de nuevo en un momento.',
    storage_error:
      'El almacenamiento del teléfono no respondió. Revisa que tenga espacio e intenta de nuevo.',
  },
  locked: {
    title: 'Aldaba está bloqueada',
    message: 'Desbloquéala para seguir donde te quedaste.',
    submit: 'Desbloquear',
  },
  expired: {
    title: 'Tu sesión venció',
    message: 'Tu trabajo sigue guardado. Escribe tu contraseña para continuar.',
    submit: 'Entrar',
  },
  sign_in_requested: {
    title: 'Inicia sesión de nuevo',
    message: 'Cuando tengas señal, escribe tu contraseña para volver a enviar y recibir datos.',
    submit: 'Entrar',
  },
  disabled: {
    title: 'Cuenta desactivada',
    message:
      'Habla con tu supervisor. Lo que no se envió sigue en este teléfono y saldrá cuando reactiven tu cuenta.',
    submit: 'Entrar',
  },
  signInRequired: {
    message: 'Entraste sin conexión. Nada se envía ni se descarga.',
    action: 'Iniciar sesión',
  },
  biometrics: {
    prompt: 'Desbloquea Aldaba',
    unlock: 'Usar huella o rostro',
    offerTitle: 'Desbloquea con tu huella o tu rostro',
    offerMessage:
      'Vuelve a tu trabajo sin escribir la contraseña. Actívalo solo si nadie más tiene su huella o su rostro en este teléfono.',
    accept: 'Activar',
    decline: 'Ahora no',
  },
  storageUnavailable: {
    title: 'No pudimos abrir tus datos',
    message:
      'El almacenamiento seguro del teléfono no respondió. No se borró nada. Intenta de nuevo o reinicia el teléfono.',
  },
  keyLost: {
    title: 'Tus datos ya no se pueden leer',
    message:
      'La clave que los protegía no está en este teléfono, como pasa al restaurar un respaldo. Lo que ya enviaste está a salvo; lo que no, solo sigue en el teléfono anterior.',
    reset: 'Borrar y empezar de nuevo',
  },
};
