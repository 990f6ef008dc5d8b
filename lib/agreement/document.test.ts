import type { Company } from '@/lib/api/generated';
import { buildCompany } from '@/test/factories';
import { buildAgreement, type AgreementOverrides } from '@/test/offer-factories';

import { buildAgreementDocument } from './document';

function buildHtml(overrides?: AgreementOverrides, company?: Partial<Company>) {
  return buildAgreementDocument(buildAgreement(overrides), buildCompany(company)).html;
}

it.each([
  ['company', 'Cobranza Ejemplo'],
  ['complaints contact', 'quejas@example.com'],
  ['creditor', 'Fondo Altiplano'],
  ['borrower', 'Lucía Herrera Campos'],
  ['credit number', '0048213'],
  ['balance', '$48,350.00'],
  ['date of the balance', 'Saldo total al 7 de enero de 2027'],
  ['product', 'Ponte al corriente'],
  ['term', '6 meses'],
  ['total', '$6,000.00'],
  ['last date of the schedule', '15 jun 2027'],
  ['collector', 'Mariana Robles'],
  ['need for confirmation', 'sujeto a la confirmación del acreedor'],
  ['recipient of the payments', 'directamente al acreedor, nunca al gestor'],
])('states the %s', (_, expectedText) => {
  expect(buildHtml()).toContain(expectedText);
});

it('states the discount of a settlement', () => {
  const html = buildHtml({
    offer: { appliedKind: 'settlement_discount', balanceCents: 1_000_000, totalCents: 600_000 },
  });

  expect(html).toContain('<dt>Quita</dt><dd>$4,000.00</dd>');
});

it('has no schedule when there is nothing to pay', () => {
  const html = buildHtml({ offer: { termMonths: 1, paymentCents: 0, totalCents: 0 } });

  expect(html).not.toContain('Calendario de pagos');
});

it('draws the signature', () => {
  const html = buildHtml({ offer: { signature: [[{ x: 10, y: 20 }]] } });

  expect(html).toContain('<path d="M10 20L10 20"/>');
});

it('keeps markup in every name and note as text', () => {
  const text = '<script>alert(1)</script>';

  const html = buildHtml(
    {
      borrowerName: text,
      collectorName: text,
      notes: text,
      credit: { id: text, clientName: text, productName: text },
      offer: { productName: text },
    },
    { name: text, phone: text, complaintsContact: text },
  );

  expect(html).toContain('&lt;script&gt;');
  expect(html).not.toContain('<script');
});

it('omits the company details that the server does not configure', () => {
  const html = buildHtml({}, { name: null, phone: null, complaintsContact: null });

  expect(html).not.toMatch(/null|Teléfono|Quejas|Gestor de/);
});
