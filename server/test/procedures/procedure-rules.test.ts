import { describe, expect, it } from 'vitest';
import { setUpApi } from '../support/api.js';
import { buildError, downloadRoute, postProcedure } from '../support/requests.js';

const api = await setUpApi();
const { collector, visit } = await api.createAssignment();

function postPromise(createdAt: string, promiseDate: string) {
  return postProcedure(collector, visit, {
    outcome: 'promise',
    promiseCents: 50_000,
    createdAt,
    promiseDate,
  });
}

describe('promise window', () => {
  it.each([
    ['1 day ahead', '2027-01-08T10:00:00-06:00', '2027-01-09'],
    ['30 days ahead', '2027-01-08T10:00:00-06:00', '2027-02-07'],
    ['1 day ahead at 23:30 in Tijuana', '2027-01-08T23:30:00-08:00', '2027-01-09'],
    ['30 days ahead at 00:30 in Cancún', '2027-01-09T00:30:00-05:00', '2027-02-08'],
    ['that passed before the upload', '2024-05-02T10:00:00-06:00', '2024-05-10'],
  ])('accepts a date %s', async (_description, createdAt, promiseDate) => {
    const response = await postPromise(createdAt, promiseDate);

    expect(response.status).toBe(201);
  });

  it.each([
    ['on the same day', '2027-01-08T10:00:00-06:00', '2027-01-08'],
    ['31 days ahead', '2027-01-08T10:00:00-06:00', '2027-02-08'],
    ['31 days ahead at 23:30 in Tijuana', '2027-01-08T23:30:00-08:00', '2027-02-08'],
  ])('rejects a date %s', async (_description, createdAt, promiseDate) => {
    const response = await postPromise(createdAt, promiseDate);

    expect(response).toMatchObject(buildError(400, 'promise_date_out_of_range'));
  });
});

describe.each(['refused', 'wrong_address'])('notes for %s', (outcome) => {
  it.each([null, '123456789', '   short   '])('rejects %j', async (notes) => {
    const response = await postProcedure(collector, visit, { outcome, notes });

    expect(response).toMatchObject(buildError(400, 'notes_required'));
  });

  it('accepts 10 characters', async () => {
    const response = await postProcedure(collector, visit, { outcome, notes: '1234567890' });

    expect(response.status).toBe(201);
  });
});

describe('request validation', () => {
  it.each([
    ['id', { id: 'not-a-uuid' }],
    ['creditId', { creditId: 'another-credit' }],
    ['outcome', { outcome: 'unknown' }],
    ['createdAt', { createdAt: '2027-01-08T10:00:00' }],
    ['createdAt', { createdAt: '0000-01-01T00:00:00Z' }],
    ['notes', { notes: 'x'.repeat(1001) }],
    ['contactPerson', { contactPerson: 'x'.repeat(121) }],
    ['lat', { lat: 90.1 }],
    ['lng', { lat: 19.4, lng: null }],
    ['promiseCents', { outcome: 'promise', promiseCents: 0, promiseDate: '2027-01-15' }],
    ['promiseCents', { outcome: 'promise', promiseCents: 10.5, promiseDate: '2027-01-15' }],
    ['promiseCents', { outcome: 'promise', promiseCents: 1e11, promiseDate: '2027-01-15' }],
    ['promiseCents', { outcome: 'absent', promiseCents: 50_000, promiseDate: '2027-01-15' }],
    ['promiseDate', { outcome: 'promise', promiseCents: 50_000 }],
  ])('names %s in the error for case %#', async (field, overrides) => {
    const response = await postProcedure(collector, visit, overrides).expect(400);

    expect(response.body).toEqual({
      code: 'validation_failed',
      message: expect.stringContaining(field),
    });
  });
});

describe('unusual input from a phone', () => {
  it.each([
    ['NUL', 'antes\0después', 'antes\uFFFDdespués'],
    ['a lone surrogate', 'cortado \uD83D', 'cortado \uFFFD'],
    ['an emoji and a line break', 'perro 🐕\nsin timbre', 'perro 🐕\nsin timbre'],
    ['SQL and HTML', `'); drop table visits; <b>`, `'); drop table visits; <b>`],
    ['1000 characters', 'ñ'.repeat(1000), 'ñ'.repeat(1000)],
  ])('stores notes with %s', async (_description, notes, expectedNotes) => {
    const assignment = await api.createAssignment();

    await postProcedure(assignment.collector, assignment.visit, { notes });

    const { procedures } = await downloadRoute(assignment.collector);
    expect(procedures).toMatchObject([{ notes: expectedNotes }]);
  });

  it.each([
    ['1969-12-31T18:00:05-06:00', '1970-01-01T00:00:05.000Z'],
    ['2099-06-01T10:00:00-06:00', '2099-06-01T16:00:00.000Z'],
    ['2027-01-08T23:00:00+23:00', '2027-01-08T00:00:00.000Z'],
    ['2027-01-08T23:59:59.999999Z', '2027-01-08T23:59:59.999Z'],
  ])('stores the clock reading %s', async (createdAt, expectedCreatedAt) => {
    const assignment = await api.createAssignment();

    await postProcedure(assignment.collector, assignment.visit, { createdAt });

    const { procedures } = await downloadRoute(assignment.collector);
    expect(procedures).toMatchObject([{ createdAt: expectedCreatedAt }]);
  });
});
