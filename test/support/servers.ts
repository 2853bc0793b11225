import { startNetwork } from '@/dev/network';
import { startBackend } from './backend';

/** A stand-in network, and the real backend pointed at it, each on a loopback port of its own. */
export async function startServers({ network: networkOptions, backend: backendOptions } = {}) {
  const network = await startNetwork(networkOptions);
  const backend = await startBackend({
    ...backendOptions,
    env: { ...network.env, READ_LATER_ALLOWED_ADDRESSES: '127.0.0.1', ...backendOptions?.env },
  });
  return { network, backend, close: () => Promise.all([network.close(), backend.close()]) };
}
