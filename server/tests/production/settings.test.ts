import { expect, test } from 'vitest';
import { readSettings } from '../../src/settings';

const COMPLETE = {
  DATABASE_URL: 'postgres://localhost/muster',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Muster <muster@cedarbend.test>',
  PUBLIC_URL: 'https://muster.cedarbend.test',
  SECRET_KEY: 'k'.repeat(32),
};

test.each(Object.keys(COMPLETE))('a missing %s is named', (name) => {
  expect(() => readSettings({ ...COMPLETE, [name]: '' })).toThrow(`${name} is not set.`);
});

test('a short secret key is refused', () => {
  expect(() => readSettings({ ...COMPLETE, SECRET_KEY: 'short' })).toThrow('32 characters');
});

test('no proxy is trusted unless the operator says so', () => {
  expect(readSettings(COMPLETE).TRUST_PROXY).toBe(false);
});
