import type { SettingsProblem } from '../collections/rules';

export type CollectionsFailure = { kind: SettingsProblem | 'budgetSpent' };
