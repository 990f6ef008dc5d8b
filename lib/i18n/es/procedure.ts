export const procedure = {
  title: 'Nueva gestión',
  outcome: 'Resultado',
  promiseAmount: 'Monto prometido',
  promiseDate: 'Fecha de pago',
  promiseWindow: 'Entre el %{firstDate} y el %{lastDate}',
  contactPerson: 'Atendió',
  notes: 'Observaciones',
  notesRequired: 'Observaciones (obligatorias)',
  save: 'Guardar gestión',
  saved: 'Gestión guardada',
  savedWithoutGps: 'Gestión guardada sin GPS',
  draftRestored: 'Recuperamos tu borrador. Falta guardarlo.',
  errors: {
    outcome: 'Elige el resultado de la visita.',
    tooLong: 'Usa máximo %{maximum} caracteres.',
    notesTooShort: 'Describe qué pasó, con al menos %{minimum} caracteres.',
    exceedsBalance: 'El monto excede el saldo de %{balance}.',
    promiseDate: {
      required: 'Elige la fecha de pago.',
      out_of_range: 'La fecha debe estar entre el %{firstDate} y el %{lastDate}.',
    },
  },
  amountErrors: {
    required: 'Escribe el monto.',
    invalid: 'Escribe el monto con números y hasta dos decimales, como 1,500.50.',
    ambiguous: 'Usa el punto solo para los centavos, como en 1,500.50.',
    too_large: 'El monto no puede pasar de %{maximum}.',
    not_positive: 'El monto debe ser mayor que cero.',
  },
  warnings: {
    offSite: 'Estás a %{distance} del domicilio. La gestión se marcará fuera de sitio.',
    mockLocation: 'El teléfono usa una ubicación simulada. La gestión se marcará para revisión.',
    outsideContactHours:
      'Estás fuera del horario de contacto, de %{start} a %{end}. La gestión se marcará para revisión.',
  },
  leave: {
    title: '¿Salir sin guardar?',
    message: 'La gestión no cuenta hasta que la guardes. Si la descartas, se borra con sus fotos.',
    keepEditing: 'Seguir editando',
    keepDraft: 'Conservar borrador',
    discard: 'Descartar gestión',
  },
  unavailable: {
    missing: {
      title: 'Visita no disponible',
      message: 'No está en ninguna ruta de este teléfono.',
    },
    missing_guarantee: {
      title: 'Garantía no disponible',
      message: 'Ya no forma parte de este crédito.',
    },
    closed: {
      title: 'La ruta ya cerró',
      message: 'Puedes consultar el crédito, pero ya no registrar nada en esta visita.',
    },
    reassigned: {
      title: 'La visita se reasignó',
      message: 'Ahora es de otro gestor. Solo puedes consultar el crédito.',
    },
  },
  lateDraft: {
    closed: 'La ruta ya cerró, pero puedes guardar esta gestión porque ya la habías empezado.',
    reassigned:
      'La visita se reasignó, pero puedes guardar esta gestión porque ya la habías empezado.',
  },
};
