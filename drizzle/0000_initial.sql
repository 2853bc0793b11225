CREATE TABLE `collection_counts` (
	`collectionId` text PRIMARY KEY NOT NULL,
	`posts` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `collection_items` (
	`id` text PRIMARY KEY NOT NULL,
	`collectionId` text NOT NULL,
	`postId` text NOT NULL,
	`matchedTerms` text NOT NULL,
	`addedAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`device` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unsent` integer DEFAULT true NOT NULL,
	`seq` integer,
	`extra` text
);
--> statement-breakpoint
CREATE INDEX `items_by_collection` ON `collection_items` (`collectionId`,`deleted`,`addedAt`,`postId`);--> statement-breakpoint
CREATE INDEX `items_by_post` ON `collection_items` (`postId`);--> statement-breakpoint
CREATE INDEX `collection_items_unsent` ON `collection_items` (`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE INDEX `collection_items_tombstones` ON `collection_items` (`seq`) WHERE deleted = 1;--> statement-breakpoint
CREATE TABLE `collection_offers` (
	`collectionId` text NOT NULL,
	`postId` text NOT NULL,
	`versionId` text NOT NULL,
	PRIMARY KEY(`collectionId`, `postId`)
);
--> statement-breakpoint
CREATE TABLE `collection_runs` (
	`collectionId` text PRIMARY KEY NOT NULL,
	`ruleKey` text NOT NULL,
	`arrival` integer NOT NULL,
	`lastRunAt` integer,
	`searches` text NOT NULL,
	`gaps` text NOT NULL,
	`failure` text,
	`unannounced` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `collections` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`terms` text NOT NULL,
	`excludedTerms` text NOT NULL,
	`matchMode` text NOT NULL,
	`searchNetwork` integer NOT NULL,
	`state` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`device` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unsent` integer DEFAULT true NOT NULL,
	`seq` integer,
	`extra` text
);
--> statement-breakpoint
CREATE INDEX `collections_unsent` ON `collections` (`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE INDEX `collections_tombstones` ON `collections` (`seq`) WHERE deleted = 1;--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`conversationId` text,
	`replyToId` text,
	`status` text NOT NULL,
	`queuedAt` integer,
	`updatedAt` integer NOT NULL,
	`failure` text,
	`attempts` text DEFAULT '[]' NOT NULL,
	`location` text,
	`photos` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `drafts_by_time` ON `drafts` (`updatedAt`);--> statement-breakpoint
CREATE INDEX `drafts_by_queue` ON `drafts` (`queuedAt`,`updatedAt`);--> statement-breakpoint
CREATE TABLE `annotated_entries` (
	`entryId` text PRIMARY KEY NOT NULL,
	`archivedAt` integer NOT NULL,
	`postId` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `annotated_by_time` ON `annotated_entries` (`archivedAt`,`postId`);--> statement-breakpoint
CREATE TABLE `annotations` (
	`id` text PRIMARY KEY NOT NULL,
	`diaryEntryId` text NOT NULL,
	`kind` text NOT NULL,
	`imageSyncKey` text,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`device` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unsent` integer DEFAULT true NOT NULL,
	`seq` integer,
	`extra` text,
	`body` text
);
--> statement-breakpoint
CREATE INDEX `annotations_by_entry` ON `annotations` (`diaryEntryId`,`deleted`,`createdAt`);--> statement-breakpoint
CREATE INDEX `annotations_by_image` ON `annotations` (`imageSyncKey`) WHERE "imageSyncKey" is not null;--> statement-breakpoint
CREATE INDEX `annotations_unsent` ON `annotations` (`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE INDEX `annotations_tombstones` ON `annotations` (`seq`) WHERE deleted = 1;--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`postId` text NOT NULL,
	`archivedAt` integer NOT NULL,
	`keptAt` integer,
	`heldUntil` integer,
	`updatedAt` integer NOT NULL,
	`device` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unsent` integer DEFAULT true NOT NULL,
	`seq` integer,
	`extra` text,
	`pictures` text NOT NULL,
	`postSnapshot` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `entries_postId_unique` ON `entries` (`postId`);--> statement-breakpoint
CREATE INDEX `entries_by_time` ON `entries` (`deleted`,`archivedAt`,`postId`);--> statement-breakpoint
CREATE INDEX `entries_kept` ON `entries` (`deleted`,`archivedAt`,`postId`) WHERE "keptAt" is not null;--> statement-breakpoint
CREATE INDEX `entries_unsent` ON `entries` (`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE INDEX `entries_tombstones` ON `entries` (`seq`) WHERE deleted = 1;--> statement-breakpoint
CREATE TABLE `images` (
	`key` text PRIMARY KEY NOT NULL,
	`sourceUrl` text,
	`size` text DEFAULT 'full' NOT NULL,
	`stored` integer DEFAULT false NOT NULL,
	`uploaded` integer DEFAULT false NOT NULL,
	`unused` integer DEFAULT false NOT NULL,
	`failures` integer DEFAULT 0 NOT NULL,
	`retryAt` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `images_by_work` ON `images` (`unused`,`stored`,`uploaded`,`retryAt`);--> statement-breakpoint
CREATE TABLE `note_drafts` (
	`entryId` text NOT NULL,
	`annotationId` text NOT NULL,
	`body` text NOT NULL,
	PRIMARY KEY(`entryId`, `annotationId`)
);
--> statement-breakpoint
CREATE TABLE `search_backlog` (
	`entryId` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `search_documents` (
	`id` integer PRIMARY KEY NOT NULL,
	`entryId` text NOT NULL,
	`segment` integer NOT NULL,
	`words` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `search_documents_entryId_unique` ON `search_documents` (`entryId`);--> statement-breakpoint
CREATE TABLE `search_words` (
	`segment` integer NOT NULL,
	`word` text NOT NULL,
	`documentId` integer NOT NULL,
	PRIMARY KEY(`segment`, `word`, `documentId`)
);
--> statement-breakpoint
CREATE TABLE `absences` (
	`postId` text PRIMARY KEY NOT NULL,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `listings` (
	`kind` text NOT NULL,
	`subject` text NOT NULL,
	`fetchedAt` integer NOT NULL,
	`cursor` text,
	PRIMARY KEY(`kind`, `subject`)
);
--> statement-breakpoint
CREATE TABLE `conversations` (
	`id` text PRIMARY KEY NOT NULL,
	`participantIds` text NOT NULL,
	`seenAt` text NOT NULL,
	`lastMessageId` text,
	`lastMessageAt` integer,
	`readUpTo` integer DEFAULT 0 NOT NULL,
	`unreadCount` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `conversations_by_time` ON `conversations` (`lastMessageAt`,`lastMessageId`);--> statement-breakpoint
CREATE INDEX `conversations_by_unread` ON `conversations` (`unreadCount`);--> statement-breakpoint
CREATE TABLE `correspondents` (
	`id` text PRIMARY KEY NOT NULL,
	`handle` text NOT NULL,
	`name` text NOT NULL,
	`avatarUrl` text
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`conversationId` text NOT NULL,
	`senderId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`sentHere` integer DEFAULT false NOT NULL,
	`entities` text NOT NULL,
	`media` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `messages_by_conversation` ON `messages` (`conversationId`,`createdAt`,`id`);--> statement-breakpoint
CREATE TABLE `post_holds` (
	`holder` text NOT NULL,
	`listedId` text NOT NULL,
	PRIMARY KEY(`holder`, `listedId`)
);
--> statement-breakpoint
CREATE INDEX `post_holds_by_post` ON `post_holds` (`listedId`);--> statement-breakpoint
CREATE TABLE `posts` (
	`listedId` text PRIMARY KEY NOT NULL,
	`postId` text NOT NULL,
	`authorId` text NOT NULL,
	`conversationId` text NOT NULL,
	`fetchedAt` integer NOT NULL,
	`post` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `posts_by_post` ON `posts` (`postId`);--> statement-breakpoint
CREATE INDEX `posts_by_author` ON `posts` (`authorId`);--> statement-breakpoint
CREATE INDEX `posts_by_conversation` ON `posts` (`conversationId`);--> statement-breakpoint
CREATE INDEX `posts_by_age` ON `posts` (`fetchedAt`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`handle` text PRIMARY KEY NOT NULL,
	`profile` text,
	`refusal` text,
	`coverage` text,
	`sampled` integer DEFAULT false NOT NULL,
	`openedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reactions` (
	`postId` text PRIMARY KEY NOT NULL,
	`likedAt` integer,
	`repostedAt` integer,
	`deletedAt` integer,
	`undone` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reactions_deleted` ON `reactions` (`deletedAt`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE TABLE `device_places` (
	`id` text PRIMARY KEY NOT NULL,
	`listedId` text NOT NULL,
	`at` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`device` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unsent` integer DEFAULT true NOT NULL,
	`seq` integer,
	`extra` text
);
--> statement-breakpoint
CREATE INDEX `device_places_unsent` ON `device_places` (`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE INDEX `device_places_tombstones` ON `device_places` (`seq`) WHERE deleted = 1;--> statement-breakpoint
CREATE TABLE `foreign_records` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`device` text NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`unsent` integer DEFAULT true NOT NULL,
	`seq` integer,
	`extra` text,
	`mediaKeys` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `foreign_records_unsent` ON `foreign_records` (`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE INDEX `foreign_records_tombstones` ON `foreign_records` (`seq`) WHERE deleted = 1;--> statement-breakpoint
CREATE TABLE `unconfirmed_records` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `timeline_entries` (
	`arrival` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`feed` text NOT NULL,
	`postId` text NOT NULL,
	`position` integer NOT NULL,
	`isRead` integer DEFAULT false NOT NULL,
	`traits` integer NOT NULL,
	`handle` text NOT NULL,
	`foldedText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `timeline_in_order` ON `timeline_entries` (`feed`,`position`,`traits`,`handle`);--> statement-breakpoint
CREATE INDEX `timeline_unread` ON `timeline_entries` (`feed`,`isRead`,`position`);--> statement-breakpoint
CREATE UNIQUE INDEX `timeline_entries_feed_postId_unique` ON `timeline_entries` (`feed`,`postId`);--> statement-breakpoint
CREATE TABLE `timeline_gaps` (
	`feed` text NOT NULL,
	`untilId` text NOT NULL,
	`sinceId` text NOT NULL,
	PRIMARY KEY(`feed`, `untilId`)
);
--> statement-breakpoint
CREATE TABLE `billed_objects` (
	`day` integer NOT NULL,
	`item` text NOT NULL,
	`objectId` text NOT NULL,
	PRIMARY KEY(`day`, `item`, `objectId`)
);
--> statement-breakpoint
CREATE TABLE `charges` (
	`day` integer NOT NULL,
	`item` text NOT NULL,
	`automatic` integer NOT NULL,
	`count` integer NOT NULL,
	PRIMARY KEY(`day`, `item`, `automatic`)
);
--> statement-breakpoint
CREATE TABLE `stored_values` (
	`name` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
