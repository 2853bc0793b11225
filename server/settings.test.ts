import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSettings } from './settings';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'tuckbird-'));
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

const read = (env?) => readSettings({ DATA_DIR, ALLOWED_USERS: '*', X_CLIENT_ID: 'id', ...env });

test('every missing setting is named at once', () => {
  expect(() => readSettings({ X_CLIENT_ID: ' ' })).toThrow(
    /^ALLOWED_USERS is required.*\nX_CLIENT_ID is required/,
  );
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'diary.example.com'],
  ['PUBLIC_URL', 'https://example.com/tuckbird'],
  ['DATABASE_URL', 'mysql://me:password@127.0.0.1/db'],
  ['DATA_DIR', __filename],
  ['SERVER_SECRET', 'password'],
  ['ALLOWED_USERS', 'wren@example.com'],
  ['ALLOWED_USERS', ','],
  ['DAILY_BUDGET', '-1'],
  ['READ_LATER_ALLOWED_ADDRESSES', 'nas.local'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name, with no password repeated', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(
    new RegExp(`^${name} (must|holds|\\()(?!.*password)`),
  );
});

test('values are read as people type them', () => {
  expect(
    read({
      ALLOWED_USERS: ' @Wren, sam;12345\n@678, ',
      PUBLIC_URL: 'HTTPS://Diary.Example.com/\r',
      PORT: '',
      DAILY_BUDGET: '$0.50',
    }),
  ).toMatchObject({
    allowedUsers: ['@wren', '@sam', '12345', '@678'],
    publicUrl: 'https://diary.example.com',
    host: '127.0.0.1',
    port: 8787,
    dailyBudget: 0.5,
  });
});

test('a secret is generated once, for its owner alone', () => {
  expect(read().secret).toBe(read().secret);
  expect(readdirSync(DATA_DIR)).toEqual(['secret']);
  expect(statSync(join(DATA_DIR, 'secret')).mode & 0o077).toBe(0);
});
