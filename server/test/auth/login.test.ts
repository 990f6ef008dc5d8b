import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/database/schema/index.js';
import { setUpApi } from '../support/api.js';
import { PASSWORD } from '../support/factories.js';
import { buildError } from '../support/requests.js';

const HOUR_MS = 3_600_000;

const api = await setUpApi({ COMPANY_NAME: 'Cobranza del Valle', CONTACT_HOURS_END: '20:00' });

describe('POST /auth/login', () => {
  it('returns the user with their supervisor and without their password hash', async () => {
    const supervisor = await api.createUser({ role: 'supervisor', fullName: 'Sofía Paredes' });
    const user = await api.createUser({ supervisorId: supervisor.id, timeZone: 'America/Tijuana' });

    const response = await api.logIn(user.email, PASSWORD).expect(200);

    expect(response.body.user).toEqual({
      id: user.id,
      email: user.email,
      fullName: user.fullName,
      role: 'collector',
      supervisorId: supervisor.id,
      supervisorName: 'Sofía Paredes',
      active: true,
      timeZone: 'America/Tijuana',
    });
  });

  it('returns the configured company', async () => {
    const user = await api.createUser();

    const response = await api.logIn(user.email, PASSWORD);

    expect(response.body.company).toEqual({
      name: 'Cobranza del Valle',
      phone: null,
      complaintsContact: null,
      contactHours: { start: '08:00', end: '20:00' },
    });
  });

  it('returns a token that authenticates requests', async () => {
    const user = await api.createUser({ role: 'supervisor' });
    const login = await api.logIn(user.email, PASSWORD);

    const response = await api.createClient(login.body.token).get('/procedures/flagged');

    expect(response.status).toBe(200);
  });

  it('makes the token valid for 12 hours', async () => {
    const user = await api.createUser();

    const response = await api.logIn(user.email, PASSWORD);

    expect((Date.parse(response.body.expiresAt) - Date.now()) / HOUR_MS).toBeCloseTo(12, 1);
  });

  it('does not store the token itself', async () => {
    const user = await api.createUser();

    const response = await api.logIn(user.email, PASSWORD);

    const rows = await api.db.select().from(sessions).where(eq(sessions.userId, user.id));
    expect(rows).toMatchObject([{ tokenHash: expect.not.stringContaining(response.body.token) }]);
  });

  it('ignores the case of the email and spaces around it', async () => {
    await api.createUser({ email: 'ana.robles@example.com' });

    const response = await api.logIn(' Ana.Robles@Example.com ', PASSWORD);

    expect(response.status).toBe(200);
  });

  it('rejects a wrong password', async () => {
    const user = await api.createUser();

    const response = await api.logIn(user.email, 'wrong password');

    expect(response).toMatchObject(buildError(401, 'wrong_credentials'));
  });

  it.each(['nobody@example.com', 'not an email', 'nul\0@example.com'])(
    'answers the unknown email %j like a wrong password',
    async (email) => {
      const response = await api.logIn(email, PASSWORD);

      expect(response).toMatchObject(buildError(401, 'wrong_credentials'));
    },
  );

  it('reports a disabled account after a correct password', async () => {
    const user = await api.createUser({ active: false });

    const response = await api.logIn(user.email, PASSWORD);

    expect(response).toMatchObject(buildError(403, 'account_disabled'));
  });

  it('does not reveal a disabled account after a wrong password', async () => {
    const user = await api.createUser({ active: false });

    const response = await api.logIn(user.email, 'wrong password');

    expect(response).toMatchObject(buildError(401, 'wrong_credentials'));
  });
});
