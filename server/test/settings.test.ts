import { expect, it } from 'vitest';
import { parseMailSettings, parseSettings } from '../src/config/settings.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/saltline',
  PUBLIC_URL: 'https://saltline.example.com',
  AUTH_SECRET: 'a'.repeat(32),
};

it.each(Object.keys(REQUIRED_VARIABLES))('has no default for %s', (name) => {
  const environment = { ...REQUIRED_VARIABLES, [name]: undefined };

  expect(() => parseSettings(environment)).toThrow(name);
});

it.each(['SMTP_URL', 'MAIL_FROM'])('has no default for %s', (name) => {
  expect(() => parseMailSettings({})).toThrow(name);
});

it('treats an empty variable as unset', () => {
  const settings = parseSettings({ ...REQUIRED_VARIABLES, PORT: '' });

  expect(settings.PORT).toBe(3000);
});

it('requires ESTIMATOR_MODEL with ESTIMATOR_URL', () => {
  const environment = { ...REQUIRED_VARIABLES, ESTIMATOR_URL: 'http://localhost:8080/v1' };

  expect(() => parseSettings(environment)).toThrow('ESTIMATOR_MODEL');
});

it('splits REDIRECT_URIS at commas', () => {
  const settings = parseSettings({ ...REQUIRED_VARIABLES, REDIRECT_URIS: 'a://one, b://two' });

  expect(settings.REDIRECT_URIS).toEqual(['a://one', 'b://two']);
});
