import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseConfig} from './config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'mysql://app:secret@db.test/aisleworks',
  SMTP_URL: 'smtps://app:secret@mail.test',
  MAIL_FROM: 'Aisleworks <no-reply@aisleworks.test>',
};

test('the defaults are plain HTTP on loopback, trusting no proxy', () => {
  const {HOST, PORT, TRUST_PROXY} = parseConfig({...ENVIRONMENT, PORT: ''});
  assert.deepEqual([HOST, PORT, TRUST_PROXY], ['127.0.0.1', 3000, false]);
});

test('all missing variables are reported together', () => {
  assert.throws(() => parseConfig({}), /DATABASE_URL.*SMTP_URL.*MAIL_FROM/s);
});

test('an invalid variable is named, without its value', () => {
  for (const [name, value] of [
    ['DATABASE_URL', 'postgres://app:secret@db.test/aisleworks'],
    ['DATABASE_URL', 'mysql://app:secret@db.test:3306'],
    ['SMTP_URL', 'secret'],
    ['PORT', '70000'],
    ['METRICS_KEY', 'secret'],
    ['TLS_CERT_FILE', 'cert.pem'],
  ]) {
    assert.throws(
      () => parseConfig({...ENVIRONMENT, [name]: value}),
      ({message}) =>
        message.includes(`${name}:`) && !message.includes('secret'),
    );
  }
});

test('a public address needs TLS or a proxy', () => {
  const parsePublicConfig = variables =>
    parseConfig({...ENVIRONMENT, HOST: '0.0.0.0', ...variables});
  assert.throws(
    () => parsePublicConfig({TRUST_PROXY: 'false'}),
    /loopback only/,
  );
  assert.equal(parsePublicConfig({TRUST_PROXY: 'true'}).TRUST_PROXY, true);
  assert.equal(
    parsePublicConfig({TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem'})
      .HOST,
    '0.0.0.0',
  );
});
