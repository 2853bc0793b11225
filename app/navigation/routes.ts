import { collectionsRoutes, type CollectionsParams } from '../collections/routes';
import { composeRoutes, type ComposeParams } from '../compose/routes';
import { diaryRoutes, type DiaryParams } from '../diary/routes';
import { discussionRoutes, type DiscussionParams } from '../discussion/routes';
import { insightsRoutes, type InsightsParams } from '../insights/routes';
import { messagesRoutes, type MessagesParams } from '../messages/routes';
import { readLaterRoutes, type ReadLaterParams } from '../readLater/routes';
import { settingsRoutes, type SettingsParams } from '../settings/routes';
import { timelineRoutes, type TimelineParams } from '../timeline/routes';
import { transferRoutes, type TransferParams } from '../transfer/routes';
import { usageRoutes, type UsageParams } from '../usage/routes';

export type ScreenParams = CollectionsParams &
  ComposeParams &
  DiaryParams &
  DiscussionParams &
  InsightsParams &
  MessagesParams &
  ReadLaterParams &
  SettingsParams &
  TimelineParams &
  TransferParams &
  UsageParams;

export const routes = {
  ...collectionsRoutes,
  ...composeRoutes,
  ...diaryRoutes,
  ...discussionRoutes,
  ...insightsRoutes,
  ...messagesRoutes,
  ...readLaterRoutes,
  ...settingsRoutes,
  ...timelineRoutes,
  ...transferRoutes,
  ...usageRoutes,
};
