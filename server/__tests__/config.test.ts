import { readConfig } from '../config';

const REQUIRED = {
  DATABASE_URL: 'postgresql://127.0.0.1/tickquill',
  AUTH_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Tickquill <codes@example.com>',
  AI_BASE_URL: 'http://localhost:8080/v1',
  AI_MODEL: 'a-model',
};

describe('the settings', () => {
  it('default to loopback and to trusting no proxy, also when a variable is blank', () => {
    expect(readConfig({ ...REQUIRED, HOST: '', PORT: ' ' })).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      TRUST_PROXY: 0,
    });
  });

  it.each([
    ['2', 2],
    ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
  ])('read TRUST_PROXY=%s', (TRUST_PROXY, expected) => {
    expect(readConfig({ ...REQUIRED, TRUST_PROXY }).TRUST_PROXY).toEqual(expected);
  });

  it.each([
    ['DATABASE_URL', 'mysql://user:hunter2@db/app'],
    ['AUTH_SECRET', 'hunter2'],
    ['SMTP_URL', 'mail.example.com:587'],
    ['MAIL_FROM', 'Tickquill'],
    ['AI_BASE_URL', 'localhost:8080'],
    ['PORT', 'eighty'],
    ['TRUST_PROXY', 'true'],
    ['AI_ATTEMPTS_PER_HOUR', '-5'],
  ])('refuse %s=%s by name, without repeating the value', (name, value) => {
    const read = () => readConfig({ ...REQUIRED, [name]: value });
    expect(read).toThrow(`${name} must`);
    expect(read).not.toThrow(value);
  });
});
