import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpApi } from '../support/api.js';
import { getInstantInDays } from '../support/factories.js';
import {
  buildError,
  buildOffer,
  downloadRoute,
  getSortedStatuses,
  postProcedure,
  sendConcurrently,
} from '../support/requests.js';

const api = await setUpApi();

function buildSignature(pointCount: number) {
  return Array.from({ length: pointCount }, () => [{ x: 1000, y: 500 }]);
}

describe('POST /procedures with an offer', () => {
  it('keeps the terms that were shown, although the product and balance have changed', async () => {
    const { collector, visit } = await api.createAssignment();
    const product = await api.createProduct({ name: 'Nombre nuevo', active: false });
    const offer = buildOffer({
      productId: product.id,
      productName: 'Nombre anterior',
      appliedKind: 'restructure',
      termMonths: 36,
      totalCents: 3_600_000,
      balanceCents: 3_600_000,
      balanceAsOfDate: '2026-12-01',
      firstPaymentDate: '2027-01-31',
      signature: [[{ x: 0, y: 12 }]],
    });

    await postProcedure(collector, visit, { outcome: 'contact', offer });

    expect(await downloadRoute(collector)).toMatchObject({ procedures: [{ offer }] });
  });

  it('fills omitted fields from the product', async () => {
    const { collector, visit } = await api.createAssignment();
    const product = await api.createProduct({ name: 'Quita 40', kind: 'settlement_discount' });
    const offer = buildOffer({ productId: product.id, settlementCents: 600_000 });

    const response = await postProcedure(collector, visit, { offer });

    expect(response.body.offer).toMatchObject({
      productName: 'Quita 40',
      appliedKind: 'settlement_discount',
      totalCents: 600_000,
    });
  });

  it('does not reveal the current balance 30 days after the route closed', async () => {
    const { collector, visit } = await api.createAssignment({ closesAt: getInstantInDays(-30) });

    const response = await postProcedure(collector, visit, { offer: buildOffer() });

    expect(response.body.offer).toMatchObject({ balanceCents: null, balanceAsOfDate: null });
  });

  it('accepts a product that is not in the catalogue', async () => {
    const { collector, visit } = await api.createAssignment();

    const response = await postProcedure(collector, visit, {
      offer: buildOffer({ productId: 'REMOVED' }),
    });

    expect(response.body.offer).toMatchObject({ productId: 'REMOVED', productName: null });
  });

  it('stores no_solution with the capacity and no product', async () => {
    const { collector, visit } = await api.createAssignment();
    const offer = { id: randomUUID(), response: 'no_solution', monthlyCapacityCents: 10_000 };

    const response = await postProcedure(collector, visit, { offer });

    expect(response.body.offer).toMatchObject({ ...offer, productId: null });
  });

  it('accepts a signature of 5000 points', async () => {
    const { collector, visit } = await api.createAssignment();
    const offer = buildOffer({ signature: buildSignature(5000) });

    const response = await postProcedure(collector, visit, { offer });

    expect(response.status).toBe(201);
  });

  it.each([
    ['a capacity of zero', { monthlyCapacityCents: 0 }],
    ['a term of 601 months', { termMonths: 601 }],
    ['an acceptance with no product', { productId: null }],
    ['no_solution with a product', { response: 'no_solution' }],
    ['a signature of 5001 points', { signature: [buildSignature(5001).flat()] }],
    ['a signature point outside the pad', { signature: [[{ x: 0, y: 501 }]] }],
  ])('rejects %s', async (_description, overrides) => {
    const { collector, visit } = await api.createAssignment();

    const response = await postProcedure(collector, visit, { offer: buildOffer(overrides) });

    expect(response).toMatchObject(buildError(400, 'validation_failed'));
  });

  it('stores one offer when the request is sent concurrently', async () => {
    const { collector, visit } = await api.createAssignment();
    const request = { id: randomUUID(), offer: buildOffer() };

    const responses = await sendConcurrently(4, () => postProcedure(collector, visit, request));

    expect(getSortedStatuses(responses)).toEqual([201, 201, 201, 201]);
    expect(await downloadRoute(collector)).toMatchObject({ procedures: [request] });
  });

  it('stores nothing when the offer id belongs to another procedure', async () => {
    const offer = buildOffer();
    const owner = await api.createAssignment();
    await postProcedure(owner.collector, owner.visit, { offer });
    const { collector, visit } = await api.createAssignment();

    await postProcedure(collector, visit, { offer }).expect(409);

    expect(await downloadRoute(collector)).toMatchObject({
      procedures: [],
      visits: [{ status: 'pending' }],
    });
  });
});
