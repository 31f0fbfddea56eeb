CREATE TYPE "public"."user_language" AS ENUM('en', 'es');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('user', 'editor');--> statement-breakpoint
CREATE TYPE "public"."genre" AS ENUM('drama', 'comedy', 'musical', 'classic', 'thriller', 'family', 'dance', 'opera', 'experimental', 'solo', 'standup', 'revue', 'circus', 'concert');--> statement-breakpoint
CREATE TYPE "public"."market" AS ENUM('BUE', 'BWY', 'WE');--> statement-breakpoint
CREATE TYPE "public"."production_status" AS ENUM('upcoming', 'running', 'closed');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'upheld', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."notification_type" AS ENUM('follow', 'like');--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"address_hmac" text PRIMARY KEY NOT NULL,
	"code_hmac" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"account_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" "bytea" NOT NULL,
	"signature_count" bigint NOT NULL,
	"transports" text[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credential_id_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"handle" text NOT NULL,
	"display_name" text NOT NULL,
	"folded_name" text NOT NULL,
	"avatar_image_id" text,
	"role" "user_role" DEFAULT 'user' NOT NULL,
	"language" "user_language" NOT NULL,
	"notify_on_follow" boolean DEFAULT true NOT NULL,
	"notify_on_like" boolean DEFAULT true NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"follower_count" integer DEFAULT 0 NOT NULL,
	"following_count" integer DEFAULT 0 NOT NULL,
	"seen_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_account_id_unique" UNIQUE("account_id"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle"),
	CONSTRAINT "users_handle_format" CHECK ("users"."handle" ~ '^[a-z0-9_]{3,20}$')
);
--> statement-breakpoint
CREATE TABLE "catalogue_edit_counts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"edit_count" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credits" (
	"production_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"role" text NOT NULL,
	"name" text NOT NULL,
	"folded_name" text NOT NULL,
	CONSTRAINT "credits_production_id_position_pk" PRIMARY KEY("production_id","position")
);
--> statement-breakpoint
CREATE TABLE "performances" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"production_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"repeating" boolean DEFAULT false NOT NULL,
	"cancelled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "performances_start_unique" UNIQUE("production_id","starts_at")
);
--> statement-breakpoint
CREATE TABLE "productions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"work_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"title" text NOT NULL,
	"folded_title" text NOT NULL,
	"version_label" text NOT NULL,
	"synopsis" text,
	"poster_image_id" text,
	"runtime_min" integer,
	"ticket_url" text,
	"opening_date" date NOT NULL,
	"closing_date" date,
	"status" "production_status" NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"score_counts" integer[] DEFAULT '{0,0,0,0,0,0,0,0,0,0}' NOT NULL,
	"review_count" integer DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "productions_run_order" CHECK ("productions"."closing_date" >= "productions"."opening_date")
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"production_id" uuid NOT NULL,
	"slots" jsonb NOT NULL,
	"starts_on" date NOT NULL,
	"ends_on" date,
	"revision" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "schedules_date_order" CHECK ("schedules"."ends_on" >= "schedules"."starts_on")
);
--> statement-breakpoint
CREATE TABLE "search_terms" (
	"word" text NOT NULL,
	"folded_text" text NOT NULL,
	"production_id" uuid,
	"credit_position" integer,
	"closing_date" date,
	"venue_id" uuid
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"market" "market" NOT NULL,
	"name" text NOT NULL,
	"folded_name" text NOT NULL,
	"area" text,
	"address" text,
	"lat" double precision,
	"lng" double precision,
	"revision" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "venues_market_name_unique" UNIQUE("market","folded_name")
);
--> statement-breakpoint
CREATE TABLE "works" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"folded_title" text NOT NULL,
	"genres" "genre"[] NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "diary_clocks" (
	"user_id" uuid NOT NULL,
	"production_id" uuid NOT NULL,
	"clocks" jsonb NOT NULL,
	CONSTRAINT "diary_clocks_user_id_production_id_pk" PRIMARY KEY("user_id","production_id")
);
--> statement-breakpoint
CREATE TABLE "log_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"production_id" uuid NOT NULL,
	"score" smallint,
	"seen_on" date,
	"review_text" text,
	"has_spoilers" boolean DEFAULT false NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"in_feed" boolean DEFAULT true NOT NULL,
	"first_scored_at" timestamp (3) with time zone,
	"first_reviewed_at" timestamp (3) with time zone,
	"activity_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "log_entries_user_production_unique" UNIQUE("user_id","production_id"),
	CONSTRAINT "log_entries_score_range" CHECK ("log_entries"."score" between 1 and 10),
	CONSTRAINT "log_entries_review_length" CHECK (char_length("log_entries"."review_text") between 1 and 2000)
);
--> statement-breakpoint
CREATE TABLE "top_five_items" (
	"user_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"production_id" uuid NOT NULL,
	CONSTRAINT "top_five_items_user_id_position_pk" PRIMARY KEY("user_id","position"),
	CONSTRAINT "top_five_items_production_unique" UNIQUE("user_id","production_id"),
	CONSTRAINT "top_five_items_position_range" CHECK ("top_five_items"."position" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"user_id" uuid NOT NULL,
	"production_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seen_on" date,
	"note" text,
	CONSTRAINT "visits_user_id_production_id_id_pk" PRIMARY KEY("user_id","production_id","id")
);
--> statement-breakpoint
CREATE TABLE "watchlist_items" (
	"user_id" uuid NOT NULL,
	"production_id" uuid NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "watchlist_items_user_id_production_id_pk" PRIMARY KEY("user_id","production_id")
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" text PRIMARY KEY NOT NULL,
	"list_bytes" "bytea" NOT NULL,
	"full_bytes" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_cases" (
	"author_id" uuid NOT NULL,
	"production_id" uuid NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"decided_at" timestamp (3) with time zone,
	CONSTRAINT "moderation_cases_author_id_production_id_pk" PRIMARY KEY("author_id","production_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"production_id" uuid NOT NULL,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"reported_text" text NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	"log_entry_id" uuid,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_token_hash" text NOT NULL,
	"platform" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quota_uses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key_hmac" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_not_self" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id"),
	CONSTRAINT "follows_not_self" CHECK ("follows"."follower_id" <> "follows"."followee_id")
);
--> statement-breakpoint
CREATE TABLE "review_likes" (
	"user_id" uuid NOT NULL,
	"log_entry_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "review_likes_user_id_log_entry_id_pk" PRIMARY KEY("user_id","log_entry_id")
);
--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_avatar_image_id_images_id_fk" FOREIGN KEY ("avatar_image_id") REFERENCES "public"."images"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credits" ADD CONSTRAINT "credits_production_id_productions_id_fk" FOREIGN KEY ("production_id") REFERENCES "public"."productions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "performances" ADD CONSTRAINT "performances_production_id_productions_id_fk" FOREIGN KEY ("production_id") REFERENCES "public"."productions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "productions" ADD CONSTRAINT "productions_work_id_works_id_fk" FOREIGN KEY ("work_id") REFERENCES "public"."works"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "productions" ADD CONSTRAINT "productions_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "productions" ADD CONSTRAINT "productions_poster_image_id_images_id_fk" FOREIGN KEY ("poster_image_id") REFERENCES "public"."images"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_production_id_productions_id_fk" FOREIGN KEY ("production_id") REFERENCES "public"."productions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_clocks" ADD CONSTRAINT "diary_clocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_clocks" ADD CONSTRAINT "diary_clocks_production_id_productions_id_fk" FOREIGN KEY ("production_id") REFERENCES "public"."productions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_production_id_productions_id_fk" FOREIGN KEY ("production_id") REFERENCES "public"."productions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "top_five_items" ADD CONSTRAINT "top_five_items_entry_fk" FOREIGN KEY ("user_id","production_id") REFERENCES "public"."log_entries"("user_id","production_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_entry_fk" FOREIGN KEY ("user_id","production_id") REFERENCES "public"."log_entries"("user_id","production_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watchlist_items" ADD CONSTRAINT "watchlist_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watchlist_items" ADD CONSTRAINT "watchlist_items_production_id_productions_id_fk" FOREIGN KEY ("production_id") REFERENCES "public"."productions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD CONSTRAINT "moderation_cases_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_cases" ADD CONSTRAINT "moderation_cases_production_id_productions_id_fk" FOREIGN KEY ("production_id") REFERENCES "public"."productions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_case_fk" FOREIGN KEY ("author_id","production_id") REFERENCES "public"."moderation_cases"("author_id","production_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_log_entry_id_log_entries_id_fk" FOREIGN KEY ("log_entry_id") REFERENCES "public"."log_entries"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_token_hash_sessions_token_hash_fk" FOREIGN KEY ("session_token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_likes" ADD CONSTRAINT "review_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_likes" ADD CONSTRAINT "review_likes_log_entry_id_log_entries_id_fk" FOREIGN KEY ("log_entry_id") REFERENCES "public"."log_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passkeys_by_account" ON "passkeys" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_by_account" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "users_search" ON "users" USING gin ("folded_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_suspended" ON "users" USING btree ("handle") WHERE "users"."suspended";--> statement-breakpoint
CREATE INDEX "users_by_avatar" ON "users" USING btree ("avatar_image_id");--> statement-breakpoint
CREATE INDEX "performances_by_start" ON "performances" USING btree ("starts_at");--> statement-breakpoint
CREATE INDEX "productions_by_title" ON "productions" USING btree ("folded_title","id");--> statement-breakpoint
CREATE INDEX "productions_by_work" ON "productions" USING btree ("work_id");--> statement-breakpoint
CREATE INDEX "productions_by_venue" ON "productions" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "productions_by_closing_date" ON "productions" USING btree ("closing_date");--> statement-breakpoint
CREATE INDEX "productions_by_poster" ON "productions" USING btree ("poster_image_id");--> statement-breakpoint
CREATE INDEX "productions_search" ON "productions" USING gin ("folded_title" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "schedules_by_production" ON "schedules" USING btree ("production_id");--> statement-breakpoint
CREATE INDEX "search_terms_by_word" ON "search_terms" USING btree ("word" text_pattern_ops,"production_id","credit_position","closing_date","folded_text");--> statement-breakpoint
CREATE INDEX "search_terms_of_venues" ON "search_terms" USING btree ("word" text_pattern_ops,"venue_id") WHERE "search_terms"."venue_id" is not null;--> statement-breakpoint
CREATE INDEX "search_terms_by_production" ON "search_terms" USING btree ("production_id");--> statement-breakpoint
CREATE INDEX "venues_search" ON "venues" USING gin ("folded_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "works_search" ON "works" USING gin ("folded_title" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "diary_clocks_by_production" ON "diary_clocks" USING btree ("production_id");--> statement-breakpoint
CREATE INDEX "log_entries_by_production" ON "log_entries" USING btree ("production_id","user_id");--> statement-breakpoint
CREATE INDEX "log_entries_seen_order" ON "log_entries" USING btree ("user_id",coalesce("seen_on", '-infinity'),"id");--> statement-breakpoint
CREATE INDEX "log_entries_feed" ON "log_entries" USING btree ("user_id","activity_at","id") WHERE "log_entries"."in_feed";--> statement-breakpoint
CREATE INDEX "log_entries_reviews" ON "log_entries" USING btree ("production_id","activity_at","id") WHERE "log_entries"."review_text" is not null;--> statement-breakpoint
CREATE INDEX "watchlist_items_by_production" ON "watchlist_items" USING btree ("production_id");--> statement-breakpoint
CREATE INDEX "moderation_cases_by_decision" ON "moderation_cases" USING btree ("decided_at","author_id","production_id");--> statement-breakpoint
CREATE INDEX "reports_by_case" ON "reports" USING btree ("author_id","production_id");--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("author_id","production_id","created_at") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "notifications_by_recipient" ON "notifications" USING btree ("recipient_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("recipient_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "notifications_by_actor" ON "notifications" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "notifications_by_entry" ON "notifications" USING btree ("log_entry_id");--> statement-breakpoint
CREATE INDEX "push_tokens_by_user" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_by_session" ON "push_tokens" USING btree ("session_token_hash");--> statement-breakpoint
CREATE INDEX "quota_uses_by_key" ON "quota_uses" USING btree ("key_hmac","expires_at");--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "follows_by_follower" ON "follows" USING btree ("follower_id","created_at","followee_id");--> statement-breakpoint
CREATE INDEX "follows_by_followee" ON "follows" USING btree ("followee_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "review_likes_by_entry" ON "review_likes" USING btree ("log_entry_id");