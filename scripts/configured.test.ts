import { isConfigured } from './configured';

test.each([
  { X_CLIENT_ID: 'abc' },
  { X_API_URL: 'http://127.0.0.1:1234' },
  { DATABASE_URL: 'postgres://127.0.0.1/tuckbird' },
  { NODE_ENV: 'production' },
  { NODE_ENV: 'Production ' },
])('%j rules the demo out', (env) => {
  expect(isConfigured(env)).toBe(true);
});

test.each([
  {},
  { PORT: '3000', DATA_DIR: 'here' },
  { X_CLIENT_ID: ' ' },
  { XDG_DATA_HOME: '/data' },
])('%j leaves the demo on', (env) => {
  expect(isConfigured(env)).toBe(false);
});
