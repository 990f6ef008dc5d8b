export const offer = {
  title: 'Ofrecer solución',
  debt: 'Vencido\u00A0%{pastDue} · Saldo\u00A0%{balance}',
  capacity: '¿Cuánto puede pagar al mes?',
  showOptions: 'Ver opciones',
  eligibleProducts: 'A su alcance',
  term: { one: 'en un solo pago', other: 'al mes, por %{count} meses' },
  nothingToPay: 'sin nada que pagar',
  total: 'Total a pagar',
  discount: 'Quita',
  lastPayment: 'El último pago es de %{amount}.',
  covers: 'Cubre',
  coverage: {
    payment_plan: 'Saldo vencido',
    restructure: 'Saldo total',
    settlement_discount: 'Saldo total',
  },
  appliedAsRestructure:
    'Con este monto, el saldo vencido queda fuera de los plazos del plan. Aplica como reestructura del saldo total.',
  exceedsCapacity:
    'Por el plazo máximo del producto, el pago supera en %{excess} lo que puede pagar al mes.',
  otherAmount: {
    title: 'Con otro monto',
    qualifiesAt: 'Aplica con %{amount} al mes',
    neverQualifies: 'No aplica con ningún monto: el pago queda bajo el mínimo de %{minimum}',
  },
  response: 'Respuesta del acreditado',
  selectProduct: 'Elige un producto',
  save: 'Guardar respuesta',
  continueToAgreement: 'Continuar al convenio',
  recordNoSolution: 'Registrar sin solución',
  saved: 'Respuesta guardada',
  savedWithoutGps: 'Respuesta guardada sin GPS',
  empty: {
    noCapacity: {
      title: 'Empieza por el monto',
      message:
        'Escribe lo que el acreditado puede pagar al mes y verás los productos a su alcance.',
    },
    noEligibleProduct: {
      title: 'Ningún producto aplica',
      message: 'Prueba con otro monto o registra que no hubo solución.',
    },
    noCatalogue: {
      title: 'No hay productos para este crédito',
      message:
        'Los productos llegan al descargar la ruta. Puedes anotar el monto y registrar que no hubo solución.',
    },
    noBalance: {
      title: 'Este crédito no tiene saldo',
      message: 'No hay nada que liquidar ni reestructurar. Registra la visita con una gestión.',
    },
  },
  leave: {
    title: '¿Salir sin guardar?',
    message: 'Se perderá lo que capturaste en esta oferta.',
    discard: 'Descartar oferta',
  },
};
