import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { parseConfig, SERVER_DIRECTORY } from '../../src/config/config.js';

const DATABASE_URL = 'postgres://user:secret@localhost/aldaba';

describe('parseConfig', () => {
  it('needs only DATABASE_URL', () => {
    expect(parseConfig({ DATABASE_URL })).toMatchObject({
      PORT: 3000,
      PHOTO_DIRECTORY: join(SERVER_DIRECTORY, 'data/photos'),
      TRUST_PROXY: [],
      CORS_ORIGINS: [],
      CONTACT_HOURS_START: '08:00',
      CONTACT_HOURS_END: '21:00',
    });
  });

  it.each([
    'postgresql://localhost/aldaba?sslmode=require',
    'postgres:///aldaba?host=/var/run/postgresql',
    'postgres://postgres@/aldaba?host=/var/run/postgresql',
  ])('accepts the address %s', (url) => {
    expect(parseConfig({ DATABASE_URL: url }).DATABASE_URL).toBe(url);
  });

  it('treats an empty value as unset', () => {
    expect(parseConfig({ DATABASE_URL, PORT: '' }).PORT).toBe(3000);
  });

  it('splits a comma-separated list', () => {
    const config = parseConfig({ DATABASE_URL, TRUST_PROXY: 'loopback, 10.0.0.0/8' });

    expect(config.TRUST_PROXY).toEqual(['loopback', '10.0.0.0/8']);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/aldaba'],
    ['PORT', 'http'],
    ['TRUST_PROXY', 'true'],
    ['CORS_ORIGINS', '*'],
    ['CONTACT_HOURS_START', '8am'],
    ['CONTACT_HOURS_END', '07:00'],
  ])('names %s when its value is %j', (name, value) => {
    expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
  });
});
