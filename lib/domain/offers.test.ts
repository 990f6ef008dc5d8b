import { buildCredit, buildProduct } from '@/test/factories';
import { buildQuote } from '@/test/offer-factories';

import {
  createAcceptedOffer,
  createProductOffer,
  evaluateProducts,
  listApplicableProducts,
  parseCapacity,
} from './offers';

describe('parseCapacity', () => {
  it('rejects zero', () => {
    expect(parseCapacity('0.00')).toEqual({ cents: null, error: 'not_positive' });
  });
});

describe('listApplicableProducts', () => {
  const credit = buildCredit({ clientName: 'Fondo Altiplano' });

  it.each([null, 'Fondo Altiplano'])('includes a product whose client is %s', (clientName) => {
    expect(listApplicableProducts([buildProduct({ clientName })], credit)).toHaveLength(1);
  });

  it('excludes the product of another client', () => {
    expect(listApplicableProducts([buildProduct({ clientName: 'Banco Sur' })], credit)).toEqual([]);
  });

  it('excludes an inactive product', () => {
    expect(listApplicableProducts([buildProduct({ active: false })], credit)).toEqual([]);
  });

  it('excludes every product when the balance is zero', () => {
    expect(listApplicableProducts([buildProduct()], { ...credit, balanceCents: 0 })).toEqual([]);
  });
});

describe('evaluateProducts', () => {
  const credit = buildCredit({ balanceCents: 4_800_000, balanceAsOfDate: '2027-01-07' });
  const products = [600, 48, 12, 24].map((maxTermMonths) =>
    buildProduct({ kind: 'restructure', maxTermMonths, minPaymentCents: 50_000 }),
  );

  it('copies the balance and its date into a quote', () => {
    const { quotes } = evaluateProducts(products, credit, 100_000);

    expect(quotes).toMatchObject([{ balanceCents: 4_800_000, balanceAsOfDate: '2027-01-07' }]);
  });

  it('lists the quote whose payment is nearest to the capacity first', () => {
    const { quotes } = evaluateProducts(products, credit, 400_000);

    expect(quotes.map((quote) => quote.paymentCents)).toEqual([400_000, 200_000, 100_000]);
  });

  it('lists the other products from the lowest qualifying capacity', () => {
    const { ineligibleProducts } = evaluateProducts(products, credit, 10_000);

    const capacities = ineligibleProducts.map((entry) => entry.nearestCapacityCents);
    expect(capacities).toEqual([100_000, 200_000, 400_000, null]);
  });
});

describe('createProductOffer', () => {
  it.each([
    { appliedKind: 'settlement_discount', settlementCents: 600_000 },
    { appliedKind: 'payment_plan', settlementCents: null },
  ] as const)(
    'sets settlementCents to $settlementCents for a $appliedKind',
    ({ appliedKind, settlementCents }) => {
      const quote = buildQuote({ appliedKind, totalCents: 600_000 });

      expect(createProductOffer(quote, 'rejected').settlementCents).toBe(settlementCents);
    },
  );
});

describe('createAcceptedOffer', () => {
  it('stores an empty signature as null', () => {
    expect(createAcceptedOffer(buildQuote(), '2027-01-15', []).signature).toBeNull();
  });

  it('has no first payment date when there is nothing to pay', () => {
    const quote = buildQuote({ termMonths: 1, paymentCents: 0, totalCents: 0 });

    expect(createAcceptedOffer(quote, '2027-01-15', []).firstPaymentDate).toBeNull();
  });
});
