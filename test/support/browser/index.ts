export { expect } from '@playwright/test';
export * from './actions';
export { test } from './fixtures';
