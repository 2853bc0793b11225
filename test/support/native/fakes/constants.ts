import { expo } from '@/app.json';

export const ExecutionEnvironment = {
  Bare: 'bare',
  Standalone: 'standalone',
  StoreClient: 'storeClient',
};

/** A build of our own, as opposed to Expo Go. */
export default { executionEnvironment: ExecutionEnvironment.Bare, expoConfig: expo };
