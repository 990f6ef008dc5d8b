/** The names of enumerated values, keyed by the value. */
export const terms = {
  outcome: {
    contact: 'Contacto',
    promise: 'Promesa de pago',
    absent: 'Ausente',
    refused: 'Negativa de pago',
    wrong_address: 'Domicilio incorrecto',
    paid_claimed: 'Dice que ya pagó',
  },
  visitStatus: {
    pending: 'Pendiente',
    visited: 'Visitada',
    not_located: 'No localizada',
    reassigned: 'Reasignada',
  },
  guaranteeKind: { real_estate: 'Inmueble', vehicle: 'Vehículo', other: 'Otra' },
  photoTag: {
    facade: 'Fachada',
    surroundings: 'Entorno',
    guarantee: 'Garantía',
    document: 'Documento',
  },
  productKind: {
    settlement_discount: 'Liquidación con quita',
    payment_plan: 'Plan de pagos',
    restructure: 'Reestructura',
  },
  offerResponse: {
    accepted: 'Aceptó',
    considering: 'Lo va a pensar',
    rejected: 'No aceptó',
    no_solution: 'Sin solución',
  },
  syncState: {
    local: 'Por enviar',
    uploading: 'Enviando',
    synced: 'Enviado',
    failed: 'No se envió',
  },
  reviewFlag: {
    off_site: 'Fuera de sitio',
    no_gps: 'Sin GPS',
    promise_exceeds_balance: 'Promesa mayor al saldo',
    outside_contact_hours: 'Fuera de horario',
    mock_location: 'Ubicación simulada',
  },
};
