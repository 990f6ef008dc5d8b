import Mustache from 'mustache';

import type { Company } from '@/lib/api/generated';
import type { Agreement } from '@/lib/db/agreements';
import { formatMoney } from '@/lib/domain/money';
import { getDiscountCents, type Quote } from '@/lib/domain/offers';
import { getLastPaymentCents } from '@/lib/domain/payment-schedule';
import { buildStrokePath, SIGNATURE_VIEW_BOX } from '@/lib/domain/signature';
import { translators } from '@/lib/i18n/translator';

import { DOCUMENT_TEMPLATE } from './document-template';
import { listScheduleRows } from './schedule-rows';

const REFERENCE_LENGTH = 8;
const ITEMIZED_COLUMN_COUNT = 3;
const GROUPED_COLUMN_COUNT = 2;
const PREFERRED_ROWS_PER_COLUMN = 12;

// The borrower reads the document, so it is in Spanish whatever the app's language.
const { t, formatDate } = translators.es;

/** The start of the procedure's id, by which the company finds the agreement in an export. */
export function getAgreementReference({ offer }: Agreement): string {
  return offer.procedureId.slice(0, REFERENCE_LENGTH).toUpperCase();
}

function formatTerms(quote: Quote) {
  const discountCents = getDiscountCents(quote);
  const lastPaymentCents = getLastPaymentCents(quote);

  return {
    productName: quote.productName,
    kind: t(`terms.productKind.${quote.appliedKind}`),
    coverage: t(`offer.coverage.${quote.appliedKind}`).toLowerCase(),
    total: formatMoney(quote.totalCents),
    discount: discountCents > 0 && formatMoney(discountCents),
    isSinglePayment: quote.termMonths === 1 && quote.totalCents > 0,
    isMonthly: quote.termMonths > 1,
    termMonths: quote.termMonths,
    payment: formatMoney(quote.paymentCents),
    lastPayment: lastPaymentCents !== quote.paymentCents && formatMoney(lastPaymentCents),
  };
}

// WebKit ignores CSS columns when it prints, so each column is a table of its own.
function listScheduleColumns(offer: Agreement['offer']) {
  const rows = listScheduleRows(offer, offer.firstPaymentDate, translators.es);
  const maxColumnCount =
    rows.length < offer.termMonths ? GROUPED_COLUMN_COUNT : ITEMIZED_COLUMN_COUNT;
  const columnCount = Math.min(Math.ceil(rows.length / PREFERRED_ROWS_PER_COLUMN), maxColumnCount);
  const rowsPerColumn = Math.ceil(rows.length / columnCount);

  return Array.from({ length: columnCount }, (_, index) => ({
    rows: rows.slice(index * rowsPerColumn, (index + 1) * rowsPerColumn),
  }));
}

export function buildAgreementDocument(agreement: Agreement, company: Company) {
  const { credit, offer, date } = agreement;

  const html = Mustache.render(DOCUMENT_TEMPLATE, {
    company,
    credit,
    borrowerName: agreement.borrowerName,
    collectorName: agreement.collectorName,
    notes: agreement.notes,
    reference: getAgreementReference(agreement),
    date: formatDate(date, 'long'),
    balance: formatMoney(offer.balanceCents),
    balanceDate: formatDate(offer.balanceAsOfDate, 'long'),
    terms: formatTerms(offer),
    scheduleColumns: listScheduleColumns(offer),
    signature: offer.signature && {
      viewBox: SIGNATURE_VIEW_BOX,
      path: offer.signature.map(buildStrokePath).join(''),
    },
  });

  return { html, fileName: `convenio-${credit.id}-${date}.pdf` };
}
