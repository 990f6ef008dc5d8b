import type { CreditTemplate } from './templates';

/** Visits that end off-site, without GPS and not located. */
export const LOCATION_CASES: Partial<CreditTemplate>[] = [
  {
    borrowerName: 'Saúl Quintero Lara',
    addressText: 'Privada de Odesa 18, Portales, Benito Juárez, CDMX, 03300',
    point: { lat: 19.3702, lng: -99.1491 },
    history: [],
    dailyProcedure: {
      outcome: 'absent',
      notes: 'La privada está cerrada y no permiten el paso.',
      distanceM: 520,
      photoTags: ['facade', 'surroundings'],
      isReviewPending: true,
    },
  },
  {
    dailyProcedure: {
      outcome: 'contact',
      contactPerson: 'Titular',
      notes: 'Me atendió en el estacionamiento del sótano. Pide otra visita el sábado.',
      distanceM: null,
      isReviewPending: true,
    },
  },
  {
    history: [],
    dailyProcedure: {
      outcome: 'wrong_address',
      contactPerson: 'Inquilina actual',
      notes: 'Se mudó hace más de un año. No dejó su nuevo domicilio.',
      distanceM: 11,
      photoTags: ['facade'],
    },
  },
];

/** Visits with a mocked location, a promise above the balance and a contact after hours. */
export const CONDUCT_CASES: Partial<CreditTemplate>[] = [
  {
    dailyProcedure: {
      outcome: 'absent',
      notes: 'No había nadie.',
      distanceM: 0,
      isMockLocation: true,
      isReviewPending: true,
    },
  },
  {
    balanceCents: 1_842_000,
    pastDueCents: 360_000,
    daysPastDue: 78,
    installmentCents: 120_000,
    history: [],
    dailyProcedure: {
      outcome: 'promise',
      contactPerson: 'Titular',
      notes: 'Liquidará todo con la venta de su auto, incluidos los intereses del mes.',
      promise: { cents: 1_900_000, dueInDays: 12 },
      distanceM: 17,
      isReviewPending: true,
    },
  },
  {
    history: [
      {
        daysAgo: 1,
        time: '21:25',
        outcome: 'contact',
        contactPerson: 'Titular',
        notes: 'Pidió que pasara al terminar su turno. Mañana tendrá sus comprobantes.',
        distanceM: 12,
        isReviewPending: true,
      },
    ],
  },
];
