import {
  buildAmountCell,
  buildDateCell,
  buildLocalTimeCell,
  type ExportCell,
} from './export-cell.js';
import type { ProcedureRecord } from './procedure-records.js';

const OUTCOME_LABELS = {
  contact: 'Contacto',
  promise: 'Promesa de pago',
  absent: 'Ausente',
  refused: 'Negativa de pago',
  wrong_address: 'Domicilio incorrecto',
  paid_claimed: 'Dice que ya pagó',
};

const RESPONSE_LABELS = {
  accepted: 'Aceptó',
  rejected: 'No aceptó',
  considering: 'Lo va a pensar',
  no_solution: 'Sin solución',
};

const FLAG_LABELS = {
  off_site: 'Fuera de sitio',
  no_gps: 'Sin GPS',
  promise_exceeds_balance: 'Promesa mayor al saldo',
  outside_contact_hours: 'Fuera de horario',
  mock_location: 'Ubicación simulada',
};

interface ProcedureColumn {
  header: string;
  /** In characters, where the values are longer than the header. */
  width?: number;
  getCell: (record: ProcedureRecord) => ExportCell;
}

export const PROCEDURE_COLUMNS: ProcedureColumn[] = [
  { header: 'Cliente', width: 26, getCell: ({ clientName }) => clientName },
  { header: 'Número de crédito', getCell: ({ procedure }) => procedure.creditId },
  { header: 'Acreditado', width: 32, getCell: ({ borrowerName }) => borrowerName },
  { header: 'Gestor', width: 28, getCell: ({ collectorName }) => collectorName },
  {
    header: 'Fecha y hora local',
    getCell: ({ procedure }) => buildLocalTimeCell(procedure.createdAt, procedure.utcOffsetMinutes),
  },
  { header: 'Resultado', width: 20, getCell: ({ procedure }) => OUTCOME_LABELS[procedure.outcome] },
  { header: 'Atendió', width: 24, getCell: ({ procedure }) => procedure.contactPerson },
  { header: 'Observaciones', width: 50, getCell: ({ procedure }) => procedure.notes },
  {
    header: 'Monto prometido',
    getCell: ({ procedure }) => buildAmountCell(procedure.promiseCents),
  },
  { header: 'Fecha de promesa', getCell: ({ procedure }) => buildDateCell(procedure.promiseDate) },
  {
    header: 'Capacidad de pago',
    getCell: ({ offer }) => buildAmountCell(offer?.monthlyCapacityCents),
  },
  {
    header: 'Producto ofrecido',
    width: 28,
    getCell: ({ offer }) => offer && (offer.productName ?? offer.productId),
  },
  { header: 'Plazo (meses)', getCell: ({ offer }) => offer && offer.termMonths },
  { header: 'Mensualidad', getCell: ({ offer }) => buildAmountCell(offer?.paymentCents) },
  { header: 'Total de la oferta', getCell: ({ offer }) => buildAmountCell(offer?.totalCents) },
  {
    header: 'Respuesta',
    width: 16,
    getCell: ({ offer }) => offer && RESPONSE_LABELS[offer.response],
  },
  { header: 'Latitud', getCell: ({ procedure }) => procedure.lat },
  { header: 'Longitud', getCell: ({ procedure }) => procedure.lng },
  {
    header: 'Precisión (m)',
    getCell: ({ procedure }) => procedure.accuracyM && Math.round(procedure.accuracyM),
  },
  { header: 'Distancia (m)', getCell: ({ procedure }) => procedure.distanceM },
  {
    header: 'Alertas',
    width: 30,
    getCell: ({ procedure }) => procedure.reviewFlags.map((flag) => FLAG_LABELS[flag]).join(', '),
  },
  { header: 'Fotos', getCell: ({ photoCount }) => photoCount },
  { header: 'Id de gestión', width: 38, getCell: ({ procedure }) => procedure.id },
];
