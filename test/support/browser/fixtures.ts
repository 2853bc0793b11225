import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startServers } from '../servers';

/** Collects what fails any test: an uncaught error, a blocked resource, a request to another host. */
function watchForFaults(context) {
  const faults = [];
  context.on('weberror', (event) => faults.push(event.error().stack || event.error().message));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  context.on('request', (request) => {
    const { hostname } = new URL(request.url());
    if (hostname && hostname !== '127.0.0.1') faults.push(`A request to ${request.url()}`);
  });
  return faults;
}

export const test = base.extend({
  networkOptions: [{}, { option: true }],
  backendOptions: [{}, { option: true }],

  async servers({ networkOptions, backendOptions }, use) {
    const settings = { webRoot: path.resolve('dist/web'), ...backendOptions.settings };
    const servers = await startServers({
      network: networkOptions,
      backend: { ...backendOptions, settings },
    });
    await use(servers);
    await servers.close();
  },
  network: ({ servers }, use) => use(servers.network),
  backend: ({ servers }, use) => use(servers.backend),
  baseURL: ({ backend }, use) => use(backend.url),

  async context({ context }, use) {
    const faults = watchForFaults(context);
    await use(context);
    expect(faults, 'faults in the page').toEqual([]);
  },

  /** Opens a page that shares no storage with `page`. It takes a browser context's options. */
  async openDevice({ browser }, use) {
    const devices = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      devices.push({ context, faults: watchForFaults(context) });
      return context.newPage();
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(
      devices.flatMap(({ faults }) => faults),
      'faults on the other devices',
    ).toEqual([]);
  },
});
