CREATE TABLE `cached_responses` (
	`key` text PRIMARY KEY NOT NULL,
	`fetchedAt` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`visitId` text NOT NULL,
	`form` text NOT NULL,
	`pendingPhotoTag` text,
	FOREIGN KEY (`visitId`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `drafts_visit_unique` ON `drafts` (`visitId`);--> statement-breakpoint
CREATE TABLE `locations` (
	`id` text PRIMARY KEY NOT NULL,
	`creditId` text NOT NULL,
	`guaranteeId` text,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`accuracyM` real,
	`capturedAt` text NOT NULL,
	FOREIGN KEY (`creditId`) REFERENCES `credits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `locations_credit_index` ON `locations` (`creditId`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`procedureId` text NOT NULL,
	`creditId` text NOT NULL,
	`tag` text NOT NULL,
	`takenAt` text NOT NULL,
	`lat` real,
	`lng` real,
	`remoteUrl` text,
	`fileName` text,
	`sizeBytes` integer,
	FOREIGN KEY (`creditId`) REFERENCES `credits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_procedure_index` ON `photos` (`procedureId`);--> statement-breakpoint
CREATE INDEX `photos_credit_index` ON `photos` (`creditId`);--> statement-breakpoint
CREATE TABLE `procedures` (
	`id` text PRIMARY KEY NOT NULL,
	`visitId` text NOT NULL,
	`creditId` text NOT NULL,
	`collectorId` text NOT NULL,
	`collectorName` text NOT NULL,
	`createdAt` text NOT NULL,
	`localDate` text NOT NULL,
	`outcome` text NOT NULL,
	`contactPerson` text,
	`notes` text NOT NULL,
	`promiseCents` integer,
	`promiseDate` text,
	`lat` real,
	`lng` real,
	`accuracyM` real,
	`serverAt` text,
	`distanceM` real,
	`reviewFlags` text NOT NULL,
	`reviewedAt` text,
	`reviewedByName` text,
	`offer` text,
	FOREIGN KEY (`creditId`) REFERENCES `credits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `procedures_credit_index` ON `procedures` (`creditId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `borrowers` (
	`id` text PRIMARY KEY NOT NULL,
	`fullName` text NOT NULL,
	`phoneMasked` text,
	`addressText` text NOT NULL,
	`registeredLat` real,
	`registeredLng` real,
	`capturedLat` real,
	`capturedLng` real,
	`capturedAccuracyM` real,
	`capturedAt` text
);
--> statement-breakpoint
CREATE TABLE `credits` (
	`id` text PRIMARY KEY NOT NULL,
	`clientName` text NOT NULL,
	`productName` text NOT NULL,
	`borrowerId` text NOT NULL,
	`originatedOn` text NOT NULL,
	`originalAmountCents` integer NOT NULL,
	`balanceCents` integer NOT NULL,
	`pastDueCents` integer NOT NULL,
	`daysPastDue` integer NOT NULL,
	`lastPaymentOn` text,
	`lastPaymentCents` integer,
	`balanceAsOfDate` text NOT NULL,
	FOREIGN KEY (`borrowerId`) REFERENCES `borrowers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `credits_borrower_index` ON `credits` (`borrowerId`);--> statement-breakpoint
CREATE TABLE `guarantees` (
	`id` text PRIMARY KEY NOT NULL,
	`creditId` text NOT NULL,
	`kind` text NOT NULL,
	`description` text NOT NULL,
	`addressText` text,
	`lat` real,
	`lng` real,
	`capturedLat` real,
	`capturedLng` real,
	`capturedAccuracyM` real,
	`capturedAt` text,
	FOREIGN KEY (`creditId`) REFERENCES `credits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `guarantees_credit_index` ON `guarantees` (`creditId`);--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`maxDiscountPct` real NOT NULL,
	`minTermMonths` integer NOT NULL,
	`maxTermMonths` integer NOT NULL,
	`minPaymentCents` integer NOT NULL,
	`active` integer NOT NULL,
	`clientName` text
);
--> statement-breakpoint
CREATE TABLE `statement_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`creditId` text NOT NULL,
	`lineIndex` integer NOT NULL,
	`date` text NOT NULL,
	`concept` text NOT NULL,
	`chargeCents` integer NOT NULL,
	`paymentCents` integer NOT NULL,
	`runningBalanceCents` integer NOT NULL,
	FOREIGN KEY (`creditId`) REFERENCES `credits`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `statement_lines_credit_index` ON `statement_lines` (`creditId`,`lineIndex`);--> statement-breakpoint
CREATE TABLE `queue_items` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`visitId` text NOT NULL,
	`parentId` text,
	`createdAt` text NOT NULL,
	`syncState` text DEFAULT 'local' NOT NULL,
	`isUploadStarted` integer DEFAULT false NOT NULL,
	`attemptCount` integer DEFAULT 0 NOT NULL,
	`retryAtMs` integer,
	`failure` text,
	`syncedAt` text,
	`upload` text NOT NULL,
	FOREIGN KEY (`visitId`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `queue_items_id_unique` ON `queue_items` (`id`);--> statement-breakpoint
CREATE INDEX `queue_items_state_index` ON `queue_items` (`syncState`,`syncedAt`);--> statement-breakpoint
CREATE INDEX `queue_items_visit_index` ON `queue_items` (`visitId`);--> statement-breakpoint
CREATE TABLE `review_items` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`createdAt` text NOT NULL,
	`routeEndsAt` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `routes` (
	`id` text PRIMARY KEY NOT NULL,
	`collectorId` text NOT NULL,
	`date` text NOT NULL,
	`downloadedAt` text,
	`closesAt` text NOT NULL,
	`visitSort` text DEFAULT '{"kind":"assigned"}' NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `routes_collector_date_unique` ON `routes` (`collectorId`,`date`);--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`routeId` text NOT NULL,
	`creditId` text NOT NULL,
	`order` integer NOT NULL,
	`serverStatus` text NOT NULL,
	`notice` text,
	FOREIGN KEY (`routeId`) REFERENCES `routes`(`id`) ON UPDATE cascade ON DELETE no action,
	FOREIGN KEY (`creditId`) REFERENCES `credits`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `visits_route_index` ON `visits` (`routeId`,`order`);--> statement-breakpoint
CREATE INDEX `visits_credit_index` ON `visits` (`creditId`);