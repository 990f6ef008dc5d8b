import {
  applyClockReading,
  createCredentials,
  getOfflineRefusal,
  getOfflineSessionExpiry,
} from './credentials';

const HOUR_MS = 3_600_000;
const credentials = createCredentials('token', { saltHex: '00', hashHex: '00' }, 0);

describe('applyClockReading', () => {
  it('keeps the token and the session until just before 12 h', () => {
    const result = applyClockReading(credentials, 12 * HOUR_MS - 1);

    expect(result).toMatchObject({ token: 'token', sessionExpiresAtMs: 12 * HOUR_MS });
  });

  it('removes the token and the session at 12 h', () => {
    const result = applyClockReading(credentials, 12 * HOUR_MS);

    expect(result).toMatchObject({ token: null, sessionExpiresAtMs: null });
  });

  it('ends the session when the clock is set back by an hour', () => {
    const result = applyClockReading({ ...credentials, latestClockMs: 2 * HOUR_MS }, HOUR_MS);

    expect(result.sessionExpiresAtMs).toBeNull();
  });

  it('tolerates a clock correction of 30 s', () => {
    const result = applyClockReading({ ...credentials, latestClockMs: HOUR_MS }, HOUR_MS - 30_000);

    expect(result.sessionExpiresAtMs).toBe(12 * HOUR_MS);
  });
});

describe('getOfflineRefusal', () => {
  it.each([
    { latestHour: 0, currentHour: 71.99, expected: null },
    { latestHour: 0, currentHour: 72, expected: 'no_connection' },
    { latestHour: 73, currentHour: 10, expected: 'no_connection' },
    { latestHour: 70, currentHour: 10, expected: 'clock_set_back' },
    { latestHour: 0, currentHour: -24, expected: 'clock_set_back' },
  ])(
    'returns $expected at hour $currentHour after hour $latestHour',
    ({ latestHour, currentHour, expected }) => {
      const latestClockMs = latestHour * HOUR_MS;

      const refusal = getOfflineRefusal({ ...credentials, latestClockMs }, currentHour * HOUR_MS);

      expect(refusal).toBe(expected);
    },
  );
});

describe('getOfflineSessionExpiry', () => {
  it.each([
    { startHour: 20, expectedHour: 32 },
    { startHour: 70, expectedHour: 72 },
  ])('ends a session from hour $startHour at hour $expectedHour', ({ startHour, expectedHour }) => {
    expect(getOfflineSessionExpiry(credentials, startHour * HOUR_MS)).toBe(expectedHour * HOUR_MS);
  });
});
