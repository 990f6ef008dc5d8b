export const sync = {
  title: 'Envíos',
  lastSync: 'Última sincronización · %{dateTime}',
  neverSynced: 'Aún sin sincronizar',
  sendNow: 'Enviar ahora',
  stillOffline: 'Sigues sin conexión. Todo se enviará al volver la señal.',
  retryAll: 'Reintentar todo',
  retryItem: 'Reintentar: %{name}',
  failedBanner: {
    one: '1 envío no se pudo completar.',
    other: '%{count} envíos no se pudieron completar.',
  },
  badge: {
    upToDate: 'Al día',
    pending: { one: '1 por enviar', other: '%{count} por enviar' },
    hint: 'Abre tus envíos',
  },
  summary: {
    upToDate: {
      title: 'Todo al día',
      message: 'No tienes nada por enviar.',
    },
    offline: {
      title: { one: '1 pendiente · sin conexión', other: '%{count} pendientes · sin conexión' },
      message: 'Tu trabajo está guardado en este teléfono.',
    },
    paused: {
      title: { one: '1 pendiente · en pausa', other: '%{count} pendientes · en pausa' },
      message: 'Tu trabajo está guardado. Inicia sesión para enviarlo.',
    },
    sending: {
      title: { one: 'Enviando 1 pendiente', other: 'Enviando %{count} pendientes' },
      message: 'Puedes seguir con tus visitas.',
    },
    waiting: {
      title: { one: '1 pendiente · en espera', other: '%{count} pendientes · en espera' },
      message: 'El servidor no respondió. Se reintentará automáticamente.',
    },
    failed: {
      title: { one: '1 pendiente sin enviar', other: '%{count} pendientes sin enviar' },
      message: 'Tu trabajo sigue guardado en este teléfono.',
    },
  },
  sections: {
    failed: 'Requiere tu atención',
    pending: 'En la fila',
    pendingOffline: 'Se envía al volver la señal',
    synced: 'Enviado hoy',
  },
  empty: {
    title: 'Aún no hay envíos hoy',
    message: 'Aquí verás tus gestiones, fotos y ubicaciones. Se envían solas cuando hay señal.',
  },
  procedureTitle: 'Gestión: %{outcome}',
  photoTitle: {
    facade: 'Foto de fachada',
    surroundings: 'Foto de entorno',
    guarantee: 'Foto de garantía',
    document: 'Foto de documento',
  },
  photoUnavailable: '%{name}, no disponible',
  locationTitle: { borrower: 'Ubicación del acreditado', guarantee: 'Ubicación de garantía' },
  nextRetry: 'reintento a las %{time}',
  attemptsExhausted: 'El servidor no respondió después de %{attemptCount} intentos.',
  discard: {
    action: 'Descartar',
    actionForItem: 'Descartar: %{name}',
    title: '¿Descartar este envío?',
    confirm: 'Descartar envío',
    message: {
      procedure:
        'La gestión de %{borrowerName} y sus fotos se borrarán de este teléfono sin llegar al sistema. No se puede deshacer.',
      photo:
        'La foto de la visita a %{borrowerName} se borrará de este teléfono sin llegar al sistema. No se puede deshacer.',
      location:
        'La ubicación de la visita a %{borrowerName} se borrará de este teléfono sin llegar al sistema. No se puede deshacer.',
    },
  },
};
