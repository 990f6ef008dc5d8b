import { expect, test, type Page } from '@playwright/test';

import { DEMO_COMPANY } from '@/dev/demo/company';
import { buildAgreementDocument } from '@/lib/agreement/document';
import type { Agreement } from '@/lib/db/agreements';
import { MAX_AMOUNT_CENTS } from '@/lib/domain/money';
import { buildAgreement } from '@/test/offer-factories';

async function countPdfPages(page: Page, agreement: Agreement) {
  await page.setContent(buildAgreementDocument(agreement, DEMO_COMPANY).html);
  const pdf = await page.pdf({ preferCSSPageSize: true });

  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

test('a 36-month agreement fits on one page', async ({ page }) => {
  const agreement = buildAgreement({
    offer: { termMonths: 36, paymentCents: 134_306, totalCents: 4_835_000 },
  });

  expect(await countPdfPages(page, agreement)).toBe(1);
});

test('a 600-month agreement with the largest amount and long text fits on two pages', async ({
  page,
}) => {
  const agreement = buildAgreement({
    borrowerName: 'María de los Ángeles Guadalupe Fernández de Córdoba Villarreal',
    notes: 'Pagará en sucursal. '.repeat(50),
    offer: { termMonths: 600, paymentCents: 166_666_667, totalCents: MAX_AMOUNT_CENTS },
  });

  expect(await countPdfPages(page, agreement)).toBe(2);
});
