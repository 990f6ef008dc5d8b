import { DEMO_ACCOUNTS } from './accounts';
import type { CreditTemplate, PastProcedureTemplate } from './templates';

const PROMISE_CENTS = 200_000;

function definePromise(daysAgo: number, dueInDays: number, notes: string): PastProcedureTemplate {
  const promise = { cents: PROMISE_CENTS, dueInDays };

  return { daysAgo, time: '17:05', outcome: 'promise', notes, promise, distanceM: 14 };
}

/** The credits that the checks of offers, promises, distance and guarantees start from. */
const RULE_CASES: Partial<CreditTemplate>[] = [
  {
    id: '0048213',
    borrowerName: 'Lucía Herrera Campos',
    clientName: 'Fondo Altiplano',
    productName: 'Crédito personal',
    addressText: 'Zempoala 214, Narvarte, Benito Juárez, CDMX, 03020',
    point: { lat: 19.39612, lng: -99.15348 },
    balanceCents: 4_835_000,
    pastDueCents: 600_000,
    daysPastDue: 124,
    installmentCents: 150_000,
    guarantees: [],
    history: [
      {
        daysAgo: 39,
        time: '10:12',
        collector: DEMO_ACCOUNTS.diego,
        outcome: 'refused',
        notes: 'No reconoce los gastos de cobranza.',
        distanceM: 520,
        photoTags: ['facade', 'surroundings'],
      },
      {
        ...definePromise(17, 17, 'Pagará al recibir su quincena.'),
        collector: DEMO_ACCOUNTS.diego,
      },
    ],
  },
  {
    id: '0051907',
    borrowerName: 'Ramón Ibáñez Ortega',
    clientName: 'Fondo Altiplano',
    productName: 'Tarjeta de crédito',
    addressText: 'Uxmal 87, int. 4, Narvarte, Benito Juárez, CDMX, 03020',
    // 500 m from the first address.
    point: { lat: 19.40019, lng: -99.1555 },
    balanceCents: 1_000_000,
    pastDueCents: 240_000,
    daysPastDue: 62,
    installmentCents: 80_000,
    guarantees: [],
    history: [],
  },
  {
    id: 'PM-00912',
    borrowerName: 'Abarrotes La Ceiba, S.A. de C.V.',
    clientName: 'Banco del Istmo',
    productName: 'Crédito empresarial',
    addressText: 'Bolívar 903, Álamos, Benito Juárez, CDMX, 03400',
    point: { lat: 19.39355, lng: -99.14498 },
    balanceCents: 38_612_000,
    pastDueCents: 12_400_000,
    daysPastDue: 211,
    installmentCents: 1_550_000,
    guarantees: [
      {
        kind: 'real_estate',
        description: 'Bodega de 320 m²',
        addressText: 'Castilla 55, Álamos, Benito Juárez, CDMX, 03400',
        point: { lat: 19.40012, lng: -99.14233 },
      },
      { kind: 'vehicle', description: 'Camión de reparto', addressText: null, point: null },
    ],
    history: [],
  },
  {
    id: '0077340',
    borrowerName: 'Teresa Núñez Salas',
    clientName: 'Banco del Istmo',
    productName: 'Crédito automotriz',
    addressText: 'Privada de Soria 7, Álamos, Benito Juárez, CDMX, 03400',
    point: null,
    balanceCents: 13_127_540,
    pastDueCents: 1_136_000,
    daysPastDue: 35,
    installmentCents: 568_000,
    guarantees: [
      {
        kind: 'vehicle',
        description: 'Sedán gris, cuatro puertas',
        addressText: null,
        point: null,
      },
    ],
    history: [],
  },
];

/** Promises that are upcoming, kept, partly kept and broken, then a signed agreement. */
const FOLLOW_UP_CASES: Partial<CreditTemplate>[] = [
  {
    borrowerName: 'Elena Soto Vargas',
    history: [definePromise(6, 11, 'Pagará cuando reciba su tanda.')],
  },
  {
    borrowerName: 'Jorge Medina Ruiz',
    history: [definePromise(17, 7, 'Depositará en cuanto cobre sus comisiones.')],
    recentPayment: { cents: PROMISE_CENTS, daysAgo: 11 },
  },
  {
    borrowerName: 'Rosa Elvira Pineda Cano',
    history: [definePromise(17, 9, 'Su hijo le ayudará a completar el pago.')],
    recentPayment: { cents: 80_000, daysAgo: 9 },
  },
  {
    borrowerName: 'Alberto Lozano Miranda',
    history: [definePromise(17, 5, 'Espera su finiquito en estos días.')],
  },
  {
    borrowerName: 'Gloria Tapia Rangel',
    history: [
      {
        daysAgo: 6,
        time: '12:40',
        outcome: 'contact',
        contactPerson: 'Gloria Tapia (titular)',
        notes: 'Aceptó el plan y firmó. Pagará en sucursal.',
        offerResponse: 'accepted',
        distanceM: 9,
      },
    ],
  },
];

/** A name of 60 characters and a balance of nine digits. */
const LAYOUT_CASES: Partial<CreditTemplate>[] = [
  { borrowerName: 'María de los Ángeles Guadalupe Fernández de Córdova Zaldívar', history: [] },
  {
    id: 'PM-00388',
    borrowerName: 'Desarrollos Cima Sur, S.A.P.I. de C.V.',
    clientName: 'Banco del Istmo',
    productName: 'Crédito puente',
    balanceCents: 91_248_065_575,
    pastDueCents: 22_750_000_000,
    daysPastDue: 388,
    installmentCents: 1_750_000_000,
    guarantees: [],
    history: [],
  },
];

/** The first visits of the main collector's route. A generated credit supplies omitted fields. */
export const COLLECTOR_CASES = [...RULE_CASES, ...FOLLOW_UP_CASES, ...LAYOUT_CASES];
