import { failureOf, type Failure } from '@/lib/failure';
import { i18n } from './i18n';

const isFailure = (value: unknown): value is Failure =>
  typeof value === 'object' && value !== null && 'kind' in value;

export const isOffline = (error: unknown) => isFailure(error) && error.kind === 'offline';

/** Turns a `Failure`, or anything thrown, into a sentence for the user. */
export function describeFailure(error: unknown): string {
  const failure = isFailure(error) ? error : failureOf(error);
  return i18n.t(`failures.${failure.kind}`, { ...failure });
}
