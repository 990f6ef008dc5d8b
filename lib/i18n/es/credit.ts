export const credit = {
  title: 'Crédito',
  subtitle: 'Crédito %{creditId} · %{clientName}',
  tabs: {
    label: 'Secciones del crédito',
    info: 'Datos',
    account: 'Cuenta',
    history: 'Historial',
    guarantees: 'Garantías',
  },
  actions: {
    locateBorrower: 'Ubicar acreditado',
    offerSolution: 'Ofrecer solución',
    newProcedure: 'Nueva gestión',
    continueDraft: 'Continuar borrador',
  },
  reassigned: 'Esta visita se reasignó a otro gestor. Solo puedes consultarla.',
  notFound: {
    title: 'Esta visita no está en tu teléfono',
    message: 'Puede que su ruta no se haya descargado o que sus datos ya se hayan borrado.',
  },
  location: {
    distance: 'A %{distance} del domicilio',
    captured: 'Ubicación guardada el %{date}',
    registered: 'Con coordenadas registradas',
    missing: 'Sin coordenadas',
  },
  info: {
    creditNumber: 'Número de crédito',
    product: 'Producto',
    originatedOn: 'Fecha de otorgamiento',
    originalAmount: 'Monto original',
    client: 'Cliente',
    borrower: 'Acreditado',
    phone: 'Teléfono',
    noPhone: 'Sin teléfono',
  },
  account: {
    balanceAsOf: 'Saldo total al %{date}',
    pastDue: 'Saldo vencido',
    daysPastDue: 'Atraso',
    dayCount: { one: '1 día', other: '%{count} días' },
    paidOn: 'Pagó el %{date}',
    lastPayment: 'Último pago',
    noRecord: 'Sin registro',
    statement: 'Movimientos',
    empty: { title: 'Sin movimientos', message: 'El cliente no ha enviado el estado de cuenta.' },
  },
  history: {
    self: 'Tú',
    contactPerson: 'Atendió: %{name}',
    promise: '%{amount} para el %{date}',
    unsyncedPhotos: { one: '1 foto por enviar', other: '%{count} fotos por enviar' },
    empty: {
      title: 'Sin gestiones todavía',
      message: 'Aquí aparecerá cada gestión de este crédito.',
    },
  },
  offer: {
    title: 'Oferta',
    capacity: 'Capacidad de pago: %{amount} al mes',
    payments: { one: '1 pago de %{amount}', other: '%{count} mensualidades de %{amount}' },
    total: '%{kind} · total %{amount}',
    openAgreement: 'Ver convenio',
  },
  guarantees: {
    locate: 'Ubicar garantía',
    locateNamed: 'Ubicar garantía: %{description}',
    empty: { title: 'Sin garantías', message: 'Este crédito no tiene garantías registradas.' },
  },
  promise: {
    upcoming: { label: 'Promesa vigente', message: 'Prometió pagar %{amount} el %{date}.' },
    due_today: { label: 'Promesa hoy', message: 'Prometió pagar %{amount} hoy.' },
    kept: {
      label: 'Promesa cumplida',
      message: 'Cumplió su promesa de %{amount} para el %{date}.',
    },
    partly_kept: {
      label: 'Cumplió en parte',
      message: 'Pagó %{paid} de los %{amount} que prometió para el %{date}.',
    },
    broken: {
      label: 'Promesa incumplida',
      message: 'No cumplió su promesa de %{amount} para el %{date}.',
    },
    unconfirmed: {
      label: 'Promesa por confirmar',
      message:
        'Prometió pagar %{amount} el %{date}. El saldo es anterior a esa fecha, así que aún no se sabe si pagó.',
    },
    dueOn: 'Promesa %{date}',
    paidSoFar: 'Ya abonó %{paid}.',
  },
};
