import { faker } from '@faker-js/faker/locale/base';

import type { GuaranteeKind } from '@/lib/api/generated';

import { generateAddress } from './addresses';
import { generateHistory } from './generated-procedures';
import { generateFullName } from './names';
import type { Neighborhood } from './neighborhoods';
import type { CreditTemplate } from './templates';
import type { PortfolioGuarantee } from '../backend/portfolio';

interface CreditProduct {
  clientName: string;
  productName: string;
  minInstallmentCents: number;
  guaranteeKind?: GuaranteeKind;
}

const CREDIT_PRODUCTS: CreditProduct[] = [
  { clientName: 'Fondo Altiplano', productName: 'Crédito personal', minInstallmentCents: 110_000 },
  {
    clientName: 'Fondo Altiplano',
    productName: 'Tarjeta de crédito',
    minInstallmentCents: 110_000,
  },
  {
    clientName: 'Financiera Nopal',
    productName: 'Crédito de nómina',
    minInstallmentCents: 120_000,
  },
  {
    clientName: 'Mueblerías del Bajío',
    productName: 'Crédito al consumo',
    minInstallmentCents: 110_000,
  },
  {
    clientName: 'Financiera Nopal',
    productName: 'Crédito para negocio',
    minInstallmentCents: 250_000,
    guaranteeKind: 'other',
  },
  {
    clientName: 'Banco del Istmo',
    productName: 'Crédito automotriz',
    minInstallmentCents: 400_000,
    guaranteeKind: 'vehicle',
  },
  {
    clientName: 'Fideicomiso Vivienda Centro',
    productName: 'Crédito hipotecario',
    minInstallmentCents: 900_000,
    guaranteeKind: 'real_estate',
  },
];

const GUARANTEE_DESCRIPTIONS: Record<GuaranteeKind, string[]> = {
  real_estate: ['Casa de dos plantas, 140 m²', 'Departamento de 68 m²', 'Local comercial de 45 m²'],
  vehicle: ['Sedán blanco, cuatro puertas', 'Camioneta roja de doble cabina', 'Hatchback azul'],
  other: ['Horno industrial de panadería', 'Máquina tortilladora', 'Dos vitrinas refrigeradas'],
};

function generateGuarantee(kind: GuaranteeKind, neighborhood: Neighborhood): PortfolioGuarantee {
  const description = faker.helpers.arrayElement(GUARANTEE_DESCRIPTIONS[kind]);
  const address =
    kind === 'real_estate' ? generateAddress(neighborhood) : { addressText: null, point: null };

  return { kind, description, ...address };
}

export function generateCredit(neighborhood: Neighborhood): CreditTemplate {
  const { clientName, productName, minInstallmentCents, guaranteeKind } =
    faker.helpers.arrayElement(CREDIT_PRODUCTS);
  const borrowerName = generateFullName();
  const { addressText, point } = generateAddress(neighborhood);
  const daysPastDue = faker.number.int({ min: 31, max: 270 });
  const installmentCents = faker.number.int({
    min: minInstallmentCents,
    max: minInstallmentCents * 2,
    multipleOf: 5000,
  });

  return {
    id: `01${faker.string.numeric(5)}`,
    borrowerName,
    clientName,
    productName,
    addressText,
    point: faker.datatype.boolean({ probability: 0.93 }) ? point : null,
    balanceCents: faker.number.int({
      min: installmentCents * 14,
      max: installmentCents * 36,
      multipleOf: 10,
    }),
    pastDueCents: installmentCents * Math.ceil(daysPastDue / 30),
    daysPastDue,
    installmentCents,
    guarantees: guaranteeKind ? [generateGuarantee(guaranteeKind, neighborhood)] : [],
    history: generateHistory(borrowerName, installmentCents),
  };
}
