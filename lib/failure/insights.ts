export type InsightsFailure = never;
