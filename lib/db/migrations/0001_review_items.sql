CREATE TABLE `review_items` (
	`id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`createdAt` text NOT NULL,
	`routeEndsAt` text NOT NULL,
	`body` text NOT NULL
);
