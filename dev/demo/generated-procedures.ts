import { faker } from '@faker-js/faker/locale/base';

import type { PastProcedureTemplate, ProcedureTemplate } from './templates';

type ProcedureVariant = Omit<ProcedureTemplate, 'distanceM'>;

/** The earlier days on which routes were worked. */
const HISTORY_DAYS_AGO = [39, 17, 6, 1];

const BORROWER_VARIANTS: ProcedureVariant[] = [
  { outcome: 'promise', notes: 'Pagará en sucursal al recibir su quincena.' },
  { outcome: 'promise', notes: 'Hará una transferencia en cuanto le pague un cliente.' },
  { outcome: 'promise', notes: 'Ya tiene empleo de nuevo. Pide que le recuerden un día antes.' },
  { outcome: 'contact', notes: 'Tuvo gastos médicos. Pide su estado de cuenta impreso.' },
  {
    outcome: 'contact',
    notes: 'Firmó el convenio y se quedó con copia.',
    offerResponse: 'accepted',
  },
  { outcome: 'contact', notes: 'Revisará el plan con su familia.', offerResponse: 'considering' },
  { outcome: 'contact', notes: 'Prefiere esperar una quita.', offerResponse: 'rejected' },
  { outcome: 'refused', notes: 'No está de acuerdo con los intereses. Levantará una aclaración.' },
  { outcome: 'refused', notes: 'Cerró su negocio y dice que por ahora no puede pagar nada.' },
  {
    outcome: 'paid_claimed',
    notes: 'Muestra un comprobante que no aparece en el estado de cuenta.',
    photoTags: ['document'],
  },
];

const OTHER_VARIANTS: ProcedureVariant[] = [
  {
    outcome: 'absent',
    notes: 'Nadie abrió. Hay un auto en la cochera.',
    photoTags: ['facade', 'surroundings'],
  },
  { outcome: 'absent', notes: 'Dejé aviso en sobre cerrado en el buzón.', photoTags: ['facade'] },
  { outcome: 'absent', notes: 'Toqué tres veces sin respuesta. La vivienda se ve habitada.' },
  {
    outcome: 'absent',
    notes: 'Sale temprano y vuelve después de las 7.',
    contactPerson: 'Vigilante',
  },
  { outcome: 'contact', notes: 'Recibió el aviso en sobre cerrado.', contactPerson: 'Su hermana' },
];

export function generateProcedure(
  borrowerName: string,
  installmentCents: number,
): ProcedureTemplate {
  const variant = faker.helpers.arrayElement([
    ...BORROWER_VARIANTS.map((item) => ({ ...item, contactPerson: `${borrowerName} (titular)` })),
    ...OTHER_VARIANTS,
  ]);
  const promise = { cents: installmentCents, dueInDays: faker.number.int({ min: 3, max: 15 }) };

  return {
    ...variant,
    promise: variant.outcome === 'promise' ? promise : undefined,
    distanceM: faker.number.int({ min: 4, max: 45 }),
  };
}

function generateTime(): string {
  const hour = faker.number.int({ min: 10, max: 18 });
  const minute = faker.number.int(59);

  return `${hour}:${String(minute).padStart(2, '0')}`;
}

export function generateHistory(
  borrowerName: string,
  installmentCents: number,
): PastProcedureTemplate[] {
  return faker.helpers.arrayElements(HISTORY_DAYS_AGO, { min: 0, max: 2 }).map((daysAgo) => ({
    ...generateProcedure(borrowerName, installmentCents),
    daysAgo,
    time: generateTime(),
  }));
}
