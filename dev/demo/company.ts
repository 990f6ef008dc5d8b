import type { Company, SolutionProduct } from '@/lib/api/generated';

export const DEMO_COMPANY = {
  name: 'Administradora de Cartera Anáhuac, S.A. de C.V.',
  phone: '55 0000 0100',
  complaintsContact: 'quejas@aldaba.example',
  contactHours: { start: '08:00', end: '21:00' },
} satisfies Company;

/** The company as the server's settings. */
export const COMPANY_ENVIRONMENT = {
  COMPANY_NAME: DEMO_COMPANY.name,
  COMPANY_PHONE: DEMO_COMPANY.phone,
  COMPLAINTS_CONTACT: DEMO_COMPANY.complaintsContact,
  CONTACT_HOURS_START: DEMO_COMPANY.contactHours.start,
  CONTACT_HOURS_END: DEMO_COMPANY.contactHours.end,
};

export const PAYMENT_PLAN: SolutionProduct = {
  id: 'PLAN-12',
  name: 'Ponte al corriente',
  kind: 'payment_plan',
  maxDiscountPct: 0,
  minTermMonths: 3,
  maxTermMonths: 12,
  minPaymentCents: 50_000,
  active: true,
  clientName: null,
};

export const SOLUTION_PRODUCTS: SolutionProduct[] = [
  PAYMENT_PLAN,
  {
    id: 'REES-36',
    name: 'Reestructura a 36 meses',
    kind: 'restructure',
    maxDiscountPct: 0,
    minTermMonths: 13,
    maxTermMonths: 36,
    minPaymentCents: 50_000,
    active: true,
    clientName: null,
  },
  {
    id: 'QUITA-40',
    name: 'Liquidación con 40% de quita',
    kind: 'settlement_discount',
    maxDiscountPct: 40,
    minTermMonths: 1,
    maxTermMonths: 12,
    minPaymentCents: 0,
    active: true,
    clientName: 'Fondo Altiplano',
  },
];
