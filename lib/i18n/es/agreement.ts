export const agreement = {
  title: 'Convenio',
  firstPayment: {
    label: 'Primer pago',
    window: 'Entre hoy y el %{lastDate}',
    outOfRange: 'El primer pago debe ser entre hoy y el %{lastDate}.',
  },
  schedule: {
    title: 'Calendario de pagos',
    period: '%{firstDate} a %{lastDate}',
    monthlyAmount: '%{amount} al mes',
    showAll: 'Ver los %{count} pagos',
  },
  conditions:
    'Sujeto a la confirmación del acreedor. Todo pago se hace directamente al acreedor, nunca al gestor.',
  signature: {
    title: 'Firma del acreditado',
    sign: 'Firmar en pantalla',
    edit: 'Corregir firma',
    statement: {
      one: 'Acepto pagar %{total} en un solo pago.',
      other: 'Acepto pagar %{total} en %{count} mensualidades.',
    },
    pad: 'Espacio para firmar',
    hint: 'Firma aquí con el dedo',
    full: 'No caben más trazos. Borra para empezar de nuevo.',
    clear: 'Borrar',
    done: 'Listo',
    unsigned: 'Se guardó sin firma. El acreditado puede firmar la copia impresa.',
  },
  discardSignature: {
    title: '¿Borrar la firma?',
    message: 'El acreditado firmó estas condiciones. Si las cambias, tendrá que firmar de nuevo.',
    confirm: 'Borrar firma y cambiar',
  },
  save: 'Guardar convenio firmado',
  saveUnsigned: 'Guardar sin firma',
  details: {
    title: 'Datos del convenio',
    reference: 'Folio',
    date: 'Fecha',
    creditor: 'Acreedor',
    collector: 'Gestor',
  },
  share: 'Compartir PDF',
  print: 'Imprimir',
  documentError: 'No se pudo preparar el documento. Intenta de nuevo.',
  notFound: {
    title: 'Convenio no disponible',
    message: 'Sus datos no están en este teléfono. Descarga la ruta de este crédito para verlo.',
  },
};
