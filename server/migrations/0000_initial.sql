CREATE TYPE "public"."offer_response" AS ENUM('accepted', 'rejected', 'considering', 'no_solution');--> statement-breakpoint
CREATE TYPE "public"."photo_tag" AS ENUM('facade', 'surroundings', 'guarantee', 'document');--> statement-breakpoint
CREATE TYPE "public"."procedure_outcome" AS ENUM('contact', 'promise', 'absent', 'refused', 'wrong_address', 'paid_claimed');--> statement-breakpoint
CREATE TYPE "public"."review_flag" AS ENUM('off_site', 'no_gps', 'promise_exceeds_balance', 'outside_contact_hours', 'mock_location');--> statement-breakpoint
CREATE TYPE "public"."guarantee_kind" AS ENUM('real_estate', 'vehicle', 'other');--> statement-breakpoint
CREATE TYPE "public"."product_kind" AS ENUM('settlement_discount', 'payment_plan', 'restructure');--> statement-breakpoint
CREATE TYPE "public"."visit_status" AS ENUM('pending', 'visited', 'not_located', 'reassigned');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('collector', 'supervisor');--> statement-breakpoint
CREATE TABLE "captured_locations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"visit_id" uuid NOT NULL,
	"guarantee_id" uuid,
	"collector_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" double precision,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"server_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "captured_locations_coordinates" CHECK (("captured_locations"."lat" is null) = ("captured_locations"."lng" is null) and abs("captured_locations"."lat") <= 90 and abs("captured_locations"."lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"procedure_id" uuid NOT NULL,
	"response" "offer_response" NOT NULL,
	"monthly_capacity_cents" bigint NOT NULL,
	"product_id" text,
	"product_name" text,
	"applied_kind" "product_kind",
	"term_months" integer,
	"payment_cents" bigint,
	"settlement_cents" bigint,
	"total_cents" bigint,
	"balance_cents" bigint,
	"balance_as_of_date" date,
	"first_payment_date" date,
	"signature" json,
	CONSTRAINT "offers_procedure_unique" UNIQUE("procedure_id"),
	CONSTRAINT "offers_capacity_positive" CHECK ("offers"."monthly_capacity_cents" > 0),
	CONSTRAINT "offers_terms_complete" CHECK (num_nonnulls("offers"."product_id", "offers"."term_months", "offers"."payment_cents") = case "offers"."response" when 'no_solution' then 0 else 3 end)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"procedure_id" uuid NOT NULL,
	"tag" "photo_tag" NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"server_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "photos_coordinates" CHECK (("photos"."lat" is null) = ("photos"."lng" is null) and abs("photos"."lat") <= 90 and abs("photos"."lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "procedures" (
	"id" uuid PRIMARY KEY NOT NULL,
	"visit_id" uuid NOT NULL,
	"credit_id" text NOT NULL,
	"collector_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"utc_offset_minutes" smallint NOT NULL,
	"local_date" date GENERATED ALWAYS AS ((timezone('UTC', created_at) + make_interval(mins => utc_offset_minutes))::date) STORED NOT NULL,
	"outcome" "procedure_outcome" NOT NULL,
	"contact_person" text,
	"notes" text DEFAULT '' NOT NULL,
	"promise_cents" bigint,
	"promise_date" date,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"server_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"distance_m" double precision,
	"review_flags" "review_flag"[] DEFAULT '{}' NOT NULL,
	"reviewed_at" timestamp (3) with time zone,
	"reviewed_by_id" uuid,
	CONSTRAINT "procedures_coordinates" CHECK (("procedures"."lat" is null) = ("procedures"."lng" is null) and abs("procedures"."lat") <= 90 and abs("procedures"."lng") <= 180),
	CONSTRAINT "procedures_promise_complete" CHECK (num_nonnulls("procedures"."promise_cents", "procedures"."promise_date") = case "procedures"."outcome" when 'promise' then 2 else 0 end),
	CONSTRAINT "procedures_promise_positive" CHECK ("procedures"."promise_cents" > 0),
	CONSTRAINT "procedures_review_complete" CHECK (("procedures"."reviewed_at" is null) = ("procedures"."reviewed_by_id" is null))
);
--> statement-breakpoint
CREATE TABLE "borrowers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"full_name" text NOT NULL,
	"phone_masked" text,
	"address_text" text NOT NULL,
	"registered_lat" double precision,
	"registered_lng" double precision,
	"captured_lat" double precision,
	"captured_lng" double precision,
	"captured_accuracy_m" double precision,
	"captured_at" timestamp (3) with time zone,
	CONSTRAINT "borrowers_registered_coordinates" CHECK (("borrowers"."registered_lat" is null) = ("borrowers"."registered_lng" is null) and abs("borrowers"."registered_lat") <= 90 and abs("borrowers"."registered_lng") <= 180),
	CONSTRAINT "borrowers_captured_coordinates" CHECK (("borrowers"."captured_lat" is null) = ("borrowers"."captured_lng" is null) and abs("borrowers"."captured_lat") <= 90 and abs("borrowers"."captured_lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "credits" (
	"id" text PRIMARY KEY NOT NULL,
	"client_name" text NOT NULL,
	"product_name" text NOT NULL,
	"borrower_id" uuid NOT NULL,
	"originated_on" date NOT NULL,
	"original_amount_cents" bigint NOT NULL,
	"balance_cents" bigint NOT NULL,
	"past_due_cents" bigint NOT NULL,
	"days_past_due" integer NOT NULL,
	"last_payment_on" date,
	"last_payment_cents" bigint,
	"balance_as_of_date" date NOT NULL,
	CONSTRAINT "credits_past_due_within_balance" CHECK ("credits"."past_due_cents" between 0 and "credits"."balance_cents"),
	CONSTRAINT "credits_not_negative" CHECK (least("credits"."original_amount_cents", "credits"."days_past_due", "credits"."last_payment_cents") >= 0)
);
--> statement-breakpoint
CREATE TABLE "guarantees" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"credit_id" text NOT NULL,
	"kind" "guarantee_kind" NOT NULL,
	"description" text NOT NULL,
	"address_text" text,
	"lat" double precision,
	"lng" double precision,
	"captured_lat" double precision,
	"captured_lng" double precision,
	"captured_accuracy_m" double precision,
	"captured_at" timestamp (3) with time zone,
	CONSTRAINT "guarantees_credit_description_unique" UNIQUE("credit_id","description"),
	CONSTRAINT "guarantees_registered_coordinates" CHECK (("guarantees"."lat" is null) = ("guarantees"."lng" is null) and abs("guarantees"."lat") <= 90 and abs("guarantees"."lng") <= 180),
	CONSTRAINT "guarantees_captured_coordinates" CHECK (("guarantees"."captured_lat" is null) = ("guarantees"."captured_lng" is null) and abs("guarantees"."captured_lat") <= 90 and abs("guarantees"."captured_lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "solution_products" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"kind" "product_kind" NOT NULL,
	"max_discount_pct" numeric(5, 2) NOT NULL,
	"min_term_months" integer NOT NULL,
	"max_term_months" integer NOT NULL,
	"min_payment_cents" bigint NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"client_name" text,
	CONSTRAINT "solution_products_discount_range" CHECK ("solution_products"."max_discount_pct" between 0 and 100),
	CONSTRAINT "solution_products_term_range" CHECK ("solution_products"."min_term_months" between 1 and "solution_products"."max_term_months"),
	CONSTRAINT "solution_products_payment_not_negative" CHECK ("solution_products"."min_payment_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "statement_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"credit_id" text NOT NULL,
	"date" date NOT NULL,
	"line_number" integer NOT NULL,
	"concept" text NOT NULL,
	"charge_cents" bigint NOT NULL,
	"payment_cents" bigint NOT NULL,
	"running_balance_cents" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reassignments" (
	"previous_visit_id" uuid PRIMARY KEY NOT NULL,
	"new_visit_id" uuid NOT NULL,
	"supervisor_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reassignments_new_visit_unique" UNIQUE("new_visit_id")
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"collector_id" uuid NOT NULL,
	"date" date NOT NULL,
	"downloaded_at" timestamp (3) with time zone,
	"closes_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "routes_collector_date_unique" UNIQUE("collector_id","date"),
	CONSTRAINT "routes_date_id_unique" UNIQUE("date","id")
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"route_id" uuid NOT NULL,
	"route_date" date NOT NULL,
	"credit_id" text NOT NULL,
	"order" integer NOT NULL,
	"status" "visit_status" DEFAULT 'pending' NOT NULL,
	"last_procedure_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_attempts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"full_name" text NOT NULL,
	"role" "user_role" NOT NULL,
	"supervisor_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"time_zone" text DEFAULT 'America/Mexico_City' NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_lowercase" CHECK ("users"."email" = lower("users"."email")),
	CONSTRAINT "users_supervisor_of_collector" CHECK ("users"."role" = 'collector' or "users"."supervisor_id" is null)
);
--> statement-breakpoint
ALTER TABLE "captured_locations" ADD CONSTRAINT "captured_locations_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "captured_locations" ADD CONSTRAINT "captured_locations_guarantee_id_guarantees_id_fk" FOREIGN KEY ("guarantee_id") REFERENCES "public"."guarantees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "captured_locations" ADD CONSTRAINT "captured_locations_collector_id_users_id_fk" FOREIGN KEY ("collector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_procedure_id_procedures_id_fk" FOREIGN KEY ("procedure_id") REFERENCES "public"."procedures"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_procedure_id_procedures_id_fk" FOREIGN KEY ("procedure_id") REFERENCES "public"."procedures"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedures" ADD CONSTRAINT "procedures_visit_id_visits_id_fk" FOREIGN KEY ("visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedures" ADD CONSTRAINT "procedures_credit_id_credits_id_fk" FOREIGN KEY ("credit_id") REFERENCES "public"."credits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedures" ADD CONSTRAINT "procedures_collector_id_users_id_fk" FOREIGN KEY ("collector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "procedures" ADD CONSTRAINT "procedures_reviewed_by_id_users_id_fk" FOREIGN KEY ("reviewed_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credits" ADD CONSTRAINT "credits_borrower_id_borrowers_id_fk" FOREIGN KEY ("borrower_id") REFERENCES "public"."borrowers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guarantees" ADD CONSTRAINT "guarantees_credit_id_credits_id_fk" FOREIGN KEY ("credit_id") REFERENCES "public"."credits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statement_lines" ADD CONSTRAINT "statement_lines_credit_id_credits_id_fk" FOREIGN KEY ("credit_id") REFERENCES "public"."credits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reassignments" ADD CONSTRAINT "reassignments_previous_visit_id_visits_id_fk" FOREIGN KEY ("previous_visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reassignments" ADD CONSTRAINT "reassignments_new_visit_id_visits_id_fk" FOREIGN KEY ("new_visit_id") REFERENCES "public"."visits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reassignments" ADD CONSTRAINT "reassignments_supervisor_id_users_id_fk" FOREIGN KEY ("supervisor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_collector_id_users_id_fk" FOREIGN KEY ("collector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_credit_id_credits_id_fk" FOREIGN KEY ("credit_id") REFERENCES "public"."credits"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_route_fk" FOREIGN KEY ("route_date","route_id") REFERENCES "public"."routes"("date","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_supervisor_id_users_id_fk" FOREIGN KEY ("supervisor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "captured_locations_visit_index" ON "captured_locations" USING btree ("visit_id");--> statement-breakpoint
CREATE INDEX "photos_procedure_index" ON "photos" USING btree ("procedure_id");--> statement-breakpoint
CREATE INDEX "procedures_credit_index" ON "procedures" USING btree ("credit_id");--> statement-breakpoint
CREATE INDEX "procedures_visit_index" ON "procedures" USING btree ("visit_id");--> statement-breakpoint
CREATE INDEX "procedures_local_date_index" ON "procedures" USING btree ("local_date");--> statement-breakpoint
CREATE INDEX "procedures_pending_review_index" ON "procedures" USING btree ("collector_id","created_at","id") WHERE "procedures"."review_flags" <> '{}' and "procedures"."reviewed_at" is null;--> statement-breakpoint
CREATE INDEX "procedures_reviewed_index" ON "procedures" USING btree ("collector_id","created_at","id") WHERE "procedures"."review_flags" <> '{}' and "procedures"."reviewed_at" is not null;--> statement-breakpoint
CREATE INDEX "statement_lines_credit_index" ON "statement_lines" USING btree ("credit_id","date","line_number");--> statement-breakpoint
CREATE INDEX "visits_route_index" ON "visits" USING btree ("route_id","order");--> statement-breakpoint
CREATE INDEX "visits_credit_index" ON "visits" USING btree ("credit_id");--> statement-breakpoint
CREATE UNIQUE INDEX "visits_live_unique" ON "visits" USING btree ("route_date","credit_id") WHERE "visits"."status" <> 'reassigned';--> statement-breakpoint
CREATE INDEX "password_attempts_expiry_index" ON "password_attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_supervisor_index" ON "users" USING btree ("supervisor_id");