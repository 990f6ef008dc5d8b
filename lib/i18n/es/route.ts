export const route = {
  title: 'Mi ruta',
  download: 'Descargar ruta',
  updated: 'Ruta actualizada',
  closed: 'Esta ruta ya cerró. Solo puedes consultarla.',
  notDownloaded: {
    title: 'No hay ruta descargada para hoy',
    message: 'Descárgala con señal. Después podrás trabajar sin conexión todo el día.',
  },
  notAssigned: {
    title: 'No tienes ruta asignada hoy',
    message: 'Si esperabas una, avisa a tu supervisor e intenta de nuevo.',
  },
  syncFirst: {
    title: 'Primero envía tus gestiones',
    message:
      'Tienes gestiones de esta ruta que aún no llegan al sistema. En cuanto se envíen podrás descargarla de nuevo.',
    confirm: 'Enviar y descargar',
    openQueue: 'Ver envíos',
    stillBlocked: 'Aún quedan gestiones sin enviar. Siguen guardadas en este teléfono.',
  },
  summary: {
    assigned: { one: 'de 1 visita', other: 'de %{count} visitas' },
    progress: 'Avance de visitas',
    promised: 'Prometido hoy',
    promises: 'Promesas',
    agreements: 'Convenios',
  },
  notice: {
    reassigned: {
      one: 'La visita a %{name} se reasignó a otro gestor.',
      other: '%{count} visitas se reasignaron a otro gestor.',
    },
    received: {
      one: 'Tienes una visita nueva: %{name}.',
      other: 'Tienes %{count} visitas nuevas.',
    },
    dismiss: 'Entendido',
  },
  earlierDraft: { message: 'Dejaste un borrador del %{date}: %{name}.', open: 'Abrir' },
  filters: { label: 'Filtrar visitas', pending: 'Pendientes', visited: 'Visitadas', all: 'Todas' },
  searchPlaceholder: 'Nombre, crédito o colonia',
  empty: {
    pending: {
      title: 'No quedan visitas pendientes',
      message: 'Las que ya se hicieron están en Visitadas.',
    },
    visited: {
      title: 'Aún no hay visitas hechas',
      message: 'Cada visita pasa aquí al guardar su gestión.',
    },
    all: { title: 'Esta ruta no tiene visitas', message: 'Las que se asignen aparecerán aquí.' },
  },
  noResults: {
    title: 'Sin resultados',
    message: 'Prueba con otro nombre, número de crédito o colonia.',
    otherFilter: {
      one: 'Hay 1 visita que coincide fuera de este filtro.',
      other: 'Hay %{count} visitas que coinciden fuera de este filtro.',
    },
    showAll: 'Buscar en todas',
  },
  card: {
    distance: 'a\u00A0%{distance}',
    daysPastDue: { one: '1 día de atraso', other: '%{count} días de atraso' },
    notPastDue: 'Sin atraso',
    draft: 'Borrador',
    received: 'Nueva',
  },
  sort: {
    title: 'Ordenar visitas',
    subtitle: 'Para la lista y el mapa.',
    assigned: { title: 'Como se asignó', description: 'El orden original' },
    shortest_path: {
      title: 'Camino más corto desde aquí',
      description: 'Medido en línea recta',
    },
    most_overdue: { title: 'Mayor atraso', description: 'Más días primero' },
    largest_balance: { title: 'Mayor saldo', description: 'Deudas grandes primero' },
    needsLocation: 'Necesita tu ubicación',
    locating: 'Buscando tu ubicación…',
    saved: 'Camino más corto: ahorras %{distance}.',
    nothingSaved: 'El orden asignado ya era el camino más corto.',
  },
};
