CREATE TYPE "public"."account_role" AS ENUM('member', 'moderator');--> statement-breakpoint
CREATE TYPE "public"."billing_plan" AS ENUM('1w', '1m', '3m', '12m');--> statement-breakpoint
CREATE TYPE "public"."billing_store" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."message_state" AS ENUM('sent', 'unsent', 'erased', 'expired');--> statement-breakpoint
CREATE TYPE "public"."attendance_state" AS ENUM('invited', 'going', 'declined');--> statement-breakpoint
CREATE TYPE "public"."host_type" AS ENUM('user', 'group', 'page');--> statement-breakpoint
CREATE TYPE "public"."group_category" AS ENUM('interest', 'location', 'occupation', 'support');--> statement-breakpoint
CREATE TYPE "public"."member_identity" AS ENUM('gay', 'bi', 'queer', 'non-binary', 'other');--> statement-breakpoint
CREATE TYPE "public"."member_status" AS ENUM('pending', 'approved', 'rejected', 'banned');--> statement-breakpoint
CREATE TYPE "public"."review_state" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."notification_type" AS ENUM('message', 'invite', 'follow', 'comment', 'event_updated', 'event_cancelled', 'profile_approved', 'profile_rejected', 'photo_approved', 'photo_rejected', 'report_handled', 'urgent_report', 'queue_waiting');--> statement-breakpoint
CREATE TYPE "public"."preference_type" AS ENUM('message', 'invite', 'follow', 'comment', 'event', 'account', 'moderation');--> statement-breakpoint
CREATE TYPE "public"."page_type" AS ENUM('club', 'bar', 'blogger', 'organisation', 'artist', 'festival');--> statement-breakpoint
CREATE TYPE "public"."event_change" AS ENUM('created', 'updated', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."post_scope" AS ENUM('profile', 'group', 'page');--> statement-breakpoint
CREATE TYPE "public"."follow_target_type" AS ENUM('user', 'page', 'group');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('fake_profile', 'underage', 'harassment', 'hate', 'outing', 'blackmail', 'sexual_content', 'spam', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_state" AS ENUM('open', 'actioned', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."report_target_type" AS ENUM('user', 'photo', 'post', 'comment', 'message', 'group', 'page', 'event');--> statement-breakpoint
CREATE TYPE "public"."presence_activity" AS ENUM('coffee', 'drinks', 'sightseeing', 'sports', 'chat', 'other');--> statement-breakpoint
CREATE TABLE "account_pins" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"pin_hash" text NOT NULL,
	"reset_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" "account_role" DEFAULT 'member' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"premium_until" timestamp (3) with time zone,
	"complimentary_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_active_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "banned_addresses" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pin_attempts" (
	"account_id" uuid NOT NULL,
	"scope" text NOT NULL,
	"failure_count" integer NOT NULL,
	"locked_until" timestamp (3) with time zone,
	CONSTRAINT "pin_attempts_account_id_scope_pk" PRIMARY KEY("account_id","scope")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"language" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"advertiser" text NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL,
	"link_url" text NOT NULL,
	"photo_id" uuid,
	"country_code" text,
	"is_active" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "store_subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"store" "billing_store" NOT NULL,
	"external_id" text NOT NULL,
	"plan_id" "billing_plan" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"is_auto_renewing" boolean NOT NULL,
	"is_sandbox" boolean NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"next_check_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"first_member_id" uuid,
	"second_member_id" uuid,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"lifetime_hours" integer,
	CONSTRAINT "conversations_pair_order" CHECK ("conversations"."first_member_id" < "conversations"."second_member_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"change_sequence" integer,
	"sender_id" uuid,
	"sender_sequence" integer NOT NULL,
	"client_id" uuid NOT NULL,
	"state" "message_state" DEFAULT 'sent' NOT NULL,
	"text" text NOT NULL,
	"photo_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	"is_read_shared" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "participants" (
	"conversation_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"listed_at" timestamp (3) with time zone,
	"unread_count" integer DEFAULT 0 NOT NULL,
	"read_sequence" integer DEFAULT 0 NOT NULL,
	"cleared_sequence" integer DEFAULT 0 NOT NULL,
	"has_written" boolean DEFAULT false NOT NULL,
	CONSTRAINT "participants_conversation_id_member_id_pk" PRIMARY KEY("conversation_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "unanswered_texts" (
	"sender_id" uuid NOT NULL,
	"text_hash" text NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "unanswered_texts_sender_id_text_hash_conversation_id_pk" PRIMARY KEY("sender_id","text_hash","conversation_id")
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"country_code" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"is_high_risk" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_attendees" (
	"event_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"state" "attendance_state" NOT NULL,
	"inviter_id" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "event_attendees_event_id_member_id_pk" PRIMARY KEY("event_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"series_id" uuid,
	"series_index" integer DEFAULT 0 NOT NULL,
	"creator_id" uuid,
	"host_type" "host_type" NOT NULL,
	"host_id" uuid,
	"host_group_id" uuid GENERATED ALWAYS AS (case when host_type = 'group' then host_id end) STORED,
	"host_page_id" uuid GENERATED ALWAYS AS (case when host_type = 'page' then host_id end) STORED,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"venue" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"city_id" text NOT NULL,
	"attendee_count" integer DEFAULT 0 NOT NULL,
	"is_cancelled" boolean DEFAULT false NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "events_end_follows_start" CHECK ("events"."end_at" > "events"."start_at")
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"text" text NOT NULL,
	"diagnostics" jsonb,
	"is_resolved" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"group_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "group_members_group_id_member_id_pk" PRIMARY KEY("group_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "group_removals" (
	"group_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"removed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "group_removals_member_id_group_id_pk" PRIMARY KEY("member_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"category" "group_category" NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"city_id" text,
	"owner_id" uuid,
	"lat" double precision,
	"lng" double precision,
	"member_count" integer DEFAULT 0 NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stored_responses" (
	"request_hash" text PRIMARY KEY NOT NULL,
	"encrypted_body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"status" "member_status" DEFAULT 'pending' NOT NULL,
	"status_reason" text,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"display_name" text NOT NULL,
	"search_name" text NOT NULL,
	"birth_date" date NOT NULL,
	"identity" "member_identity" NOT NULL,
	"pronouns" text DEFAULT '' NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"interests" text[] DEFAULT '{}' NOT NULL,
	"search_interests" text[] DEFAULT '{}' NOT NULL,
	"avatar_id" uuid,
	"home_city_id" text NOT NULL,
	"device_city_id" text,
	"nearest_city_id" text,
	"city_override_id" text,
	"current_city_id" text GENERATED ALWAYS AS (coalesce(city_override_id, device_city_id, home_city_id)) STORED NOT NULL,
	"cell_lat" double precision,
	"cell_lng" double precision,
	"is_protected" boolean DEFAULT true NOT NULL,
	"has_distance" boolean DEFAULT false NOT NULL,
	"search_lat" double precision DEFAULT 0 NOT NULL,
	"search_lng" double precision DEFAULT 0 NOT NULL,
	"hide_distance" boolean,
	"blur_photos" boolean,
	"hide_follow_lists" boolean,
	"hide_online_state" boolean DEFAULT false NOT NULL,
	"is_paused" boolean DEFAULT false NOT NULL,
	"invisible" boolean DEFAULT false NOT NULL,
	"share_read_receipts" boolean DEFAULT true NOT NULL,
	"show_notification_previews" boolean DEFAULT false NOT NULL,
	"default_message_lifetime_hours" integer,
	"notifications_read_until" timestamp (3) with time zone,
	"follower_count" integer DEFAULT 0 NOT NULL,
	"following_count" integer DEFAULT 0 NOT NULL,
	"consented_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "members_cell_complete" CHECK (("members"."cell_lat" is null) = ("members"."cell_lng" is null))
);
--> statement-breakpoint
CREATE TABLE "online_members" (
	"member_id" uuid NOT NULL,
	"instance_id" uuid NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "online_members_member_id_instance_id_pk" PRIMARY KEY("member_id","instance_id")
);
--> statement-breakpoint
CREATE TABLE "profile_photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"sort_order" integer NOT NULL,
	"review" "review_state" DEFAULT 'pending' NOT NULL,
	"rejection_reason" text,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"replaces_photo_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"member_id" uuid NOT NULL,
	"type" "preference_type" NOT NULL,
	"push" boolean,
	"email" boolean,
	"unsubscribe_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "notification_preferences_member_id_type_pk" PRIMARY KEY("member_id","type")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	"subject_id" uuid NOT NULL,
	"actor_id" uuid,
	"is_read" boolean DEFAULT false NOT NULL,
	"email_due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"type" "page_type" NOT NULL,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"city_id" text NOT NULL,
	"verified" boolean DEFAULT false NOT NULL,
	"follower_count" integer DEFAULT 0 NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pinned_stories" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"post_id" uuid NOT NULL,
	CONSTRAINT "pinned_stories_post_unique" UNIQUE("post_id")
);
--> statement-breakpoint
CREATE TABLE "post_likes" (
	"post_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	CONSTRAINT "post_likes_post_id_member_id_pk" PRIMARY KEY("post_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"scope" "post_scope" NOT NULL,
	"scope_id" uuid NOT NULL,
	"group_id" uuid GENERATED ALWAYS AS (case when scope = 'group' then scope_id end) STORED,
	"page_id" uuid GENERATED ALWAYS AS (case when scope = 'page' then scope_id end) STORED,
	"text" text NOT NULL,
	"photo_id" uuid,
	"photo_description" text DEFAULT '' NOT NULL,
	"city_id" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"is_coming_out_story" boolean DEFAULT false NOT NULL,
	"is_pinned" boolean DEFAULT false NOT NULL,
	"is_support_post" boolean DEFAULT false NOT NULL,
	"profile_id" uuid GENERATED ALWAYS AS (case when scope <> 'page' and event_id is null and (is_pinned or not is_support_post) then author_id end) STORED,
	"event_id" uuid,
	"event_change" "event_change",
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"blocked_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_distinct_members" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"target_type" "follow_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"member_id" uuid GENERATED ALWAYS AS (case when target_type = 'user' then target_id end) STORED,
	"page_id" uuid GENERATED ALWAYS AS (case when target_type = 'page' then target_id end) STORED,
	"group_id" uuid GENERATED ALWAYS AS (case when target_type = 'group' then target_id end) STORED,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_target_id_pk" PRIMARY KEY("follower_id","target_id"),
	CONSTRAINT "follows_distinct_members" CHECK ("follows"."follower_id" <> "follows"."target_id")
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"country_code" text,
	"content" jsonb,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rights_overrides" (
	"country_code" text PRIMARY KEY NOT NULL,
	"fields" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "name_suffixes" (
	"suffix" text COLLATE "C" NOT NULL,
	"member_id" uuid NOT NULL,
	"min_query_length" smallint NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"vector" "cube" NOT NULL,
	"area" integer GENERATED ALWAYS AS (floor((vector ~> 1) / 0.015625)::int * 1 + floor((vector ~> 3) / 0.015625)::int * 256 + floor((vector ~> 5) / 0.015625)::int * 65536) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_points" (
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"vector" "cube" GENERATED ALWAYS AS (cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])) STORED NOT NULL,
	CONSTRAINT "search_points_lat_lng_pk" PRIMARY KEY("lat","lng")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"thumbhash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_usage" (
	"date" date PRIMARY KEY NOT NULL,
	"active_member_count" integer NOT NULL,
	"sign_up_count" integer NOT NULL,
	"post_count" integer NOT NULL,
	"message_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"viewer_id" uuid NOT NULL,
	"viewed_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "visits_viewer_id_viewed_id_pk" PRIMARY KEY("viewer_id","viewed_id")
);
--> statement-breakpoint
CREATE TABLE "appeals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"text" text NOT NULL,
	"decline_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "appeals_member_unique" UNIQUE("member_id")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"moderator_id" uuid,
	"action" text NOT NULL,
	"member_id" uuid,
	"target_id" text,
	"details" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bans" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"previous_status" "member_status" NOT NULL,
	"previous_status_reason" text
);
--> statement-breakpoint
CREATE TABLE "report_cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" "report_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"owner_id" uuid,
	"is_owner_withheld" boolean NOT NULL,
	"state" "report_state" DEFAULT 'open' NOT NULL,
	"is_urgent" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_evidence" (
	"report_id" uuid NOT NULL,
	"sort_order" integer NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"text" text DEFAULT '' NOT NULL,
	"photo_id" uuid,
	"published_at" timestamp (3) with time zone,
	CONSTRAINT "report_evidence_report_id_sort_order_pk" PRIMARY KEY("report_id","sort_order")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"reporter_id" uuid,
	"subject_id" uuid NOT NULL,
	"is_reporter_approved" boolean NOT NULL,
	"reason" "report_reason" NOT NULL,
	"note" text NOT NULL,
	"state" "report_state" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "challenge_entries" (
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"challenge_id" uuid NOT NULL,
	"answer" text NOT NULL,
	"points" integer NOT NULL,
	"streak" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "challenge_entries_member_id_date_pk" PRIMARY KEY("member_id","date")
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"date" date NOT NULL,
	"prompt" jsonb NOT NULL,
	"choices" text[],
	"correct_answer" text,
	"points" integer NOT NULL,
	CONSTRAINT "challenges_date_unique" UNIQUE("date")
);
--> statement-breakpoint
CREATE TABLE "score_buckets" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"board" text NOT NULL,
	"points" integer NOT NULL,
	"score_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scores" (
	"member_id" uuid NOT NULL,
	"board" text NOT NULL,
	"points" integer NOT NULL,
	"negated_points" integer GENERATED ALWAYS AS (-points) STORED NOT NULL,
	"sequence" bigserial NOT NULL,
	"bucket_id" bigint NOT NULL,
	CONSTRAINT "scores_member_id_board_pk" PRIMARY KEY("member_id","board")
);
--> statement-breakpoint
CREATE TABLE "presences" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"activity" "presence_activity" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"city_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "account_pins" ADD CONSTRAINT "account_pins_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pin_attempts" ADD CONSTRAINT "pin_attempts_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ads" ADD CONSTRAINT "ads_photo_id_uploads_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_subscriptions" ADD CONSTRAINT "store_subscriptions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_first_member_id_members_id_fk" FOREIGN KEY ("first_member_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_second_member_id_members_id_fk" FOREIGN KEY ("second_member_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_members_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_photo_id_uploads_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unanswered_texts" ADD CONSTRAINT "unanswered_texts_sender_id_members_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_attendees" ADD CONSTRAINT "event_attendees_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_attendees" ADD CONSTRAINT "event_attendees_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_attendees" ADD CONSTRAINT "event_attendees_inviter_id_members_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_creator_id_members_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_host_group_id_groups_id_fk" FOREIGN KEY ("host_group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_host_page_id_pages_id_fk" FOREIGN KEY ("host_page_id") REFERENCES "public"."pages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_removals" ADD CONSTRAINT "group_removals_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_removals" ADD CONSTRAINT "group_removals_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_id_accounts_id_fk" FOREIGN KEY ("id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_avatar_id_uploads_id_fk" FOREIGN KEY ("avatar_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_home_city_id_cities_id_fk" FOREIGN KEY ("home_city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_device_city_id_cities_id_fk" FOREIGN KEY ("device_city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_nearest_city_id_cities_id_fk" FOREIGN KEY ("nearest_city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_city_override_id_cities_id_fk" FOREIGN KEY ("city_override_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_search_point_fk" FOREIGN KEY ("search_lat","search_lng") REFERENCES "public"."search_points"("lat","lng") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "online_members" ADD CONSTRAINT "online_members_member_id_accounts_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_photos" ADD CONSTRAINT "profile_photos_id_uploads_id_fk" FOREIGN KEY ("id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_photos" ADD CONSTRAINT "profile_photos_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_photos" ADD CONSTRAINT "profile_photos_replaces_photo_id_profile_photos_id_fk" FOREIGN KEY ("replaces_photo_id") REFERENCES "public"."profile_photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_recipient_id_members_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_members_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pages" ADD CONSTRAINT "pages_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pages" ADD CONSTRAINT "pages_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pinned_stories" ADD CONSTRAINT "pinned_stories_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pinned_stories" ADD CONSTRAINT "pinned_stories_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_likes" ADD CONSTRAINT "post_likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_likes" ADD CONSTRAINT "post_likes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_page_id_pages_id_fk" FOREIGN KEY ("page_id") REFERENCES "public"."pages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_photo_id_uploads_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_members_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_members_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_members_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_page_id_pages_id_fk" FOREIGN KEY ("page_id") REFERENCES "public"."pages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_viewer_id_members_id_fk" FOREIGN KEY ("viewer_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_viewed_id_members_id_fk" FOREIGN KEY ("viewed_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appeals" ADD CONSTRAINT "appeals_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_moderator_id_members_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bans" ADD CONSTRAINT "bans_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_cases" ADD CONSTRAINT "report_cases_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_evidence" ADD CONSTRAINT "report_evidence_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_evidence" ADD CONSTRAINT "report_evidence_photo_id_uploads_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_case_id_report_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."report_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_members_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_challenge_id_challenges_id_fk" FOREIGN KEY ("challenge_id") REFERENCES "public"."challenges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_bucket_id_score_buckets_id_fk" FOREIGN KEY ("bucket_id") REFERENCES "public"."score_buckets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presences" ADD CONSTRAINT "presences_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presences" ADD CONSTRAINT "presences_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounts_last_active_index" ON "accounts" USING btree ("last_active_at");--> statement-breakpoint
CREATE INDEX "accounts_moderator_index" ON "accounts" USING btree ("id") WHERE "accounts"."role" = 'moderator';--> statement-breakpoint
CREATE INDEX "sessions_account_index" ON "sessions" USING btree ("account_id","created_at","id");--> statement-breakpoint
CREATE INDEX "ads_created_index" ON "ads" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "ads_active_index" ON "ads" USING btree ("country_code") WHERE "ads"."is_active";--> statement-breakpoint
CREATE INDEX "ads_photo_index" ON "ads" USING btree ("photo_id") WHERE "ads"."photo_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "store_subscriptions_external_index" ON "store_subscriptions" USING btree ("store","external_id");--> statement-breakpoint
CREATE INDEX "store_subscriptions_member_index" ON "store_subscriptions" USING btree ("member_id","expires_at");--> statement-breakpoint
CREATE INDEX "store_subscriptions_next_check_index" ON "store_subscriptions" USING btree ("next_check_at") WHERE "store_subscriptions"."next_check_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_pair_index" ON "conversations" USING btree ("first_member_id","second_member_id");--> statement-breakpoint
CREATE INDEX "conversations_second_member_index" ON "conversations" USING btree ("second_member_id","first_member_id");--> statement-breakpoint
CREATE INDEX "messages_sequence_index" ON "messages" USING btree ("conversation_id","sequence");--> statement-breakpoint
CREATE INDEX "messages_change_index" ON "messages" USING btree ("conversation_id","change_sequence") WHERE "messages"."change_sequence" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_index" ON "messages" USING btree ("client_id","sender_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sender_index" ON "messages" USING btree ("sender_id","sender_sequence");--> statement-breakpoint
CREATE INDEX "messages_sent_index" ON "messages" USING brin ("sent_at") WITH (autosummarize=true);--> statement-breakpoint
CREATE INDEX "messages_expiry_index" ON "messages" USING btree ("state","expires_at") WHERE "messages"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "messages_photo_index" ON "messages" USING btree ("photo_id") WHERE "messages"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "participants_list_index" ON "participants" USING btree ("member_id","listed_at","conversation_id");--> statement-breakpoint
CREATE INDEX "participants_unread_index" ON "participants" USING btree ("member_id") WHERE "participants"."unread_count" > 0;--> statement-breakpoint
CREATE INDEX "unanswered_texts_sent_index" ON "unanswered_texts" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "cities_country_index" ON "cities" USING btree ("country_code");--> statement-breakpoint
CREATE INDEX "event_attendees_event_index" ON "event_attendees" USING btree ("event_id","updated_at","member_id") WHERE "event_attendees"."state" = 'going';--> statement-breakpoint
CREATE INDEX "event_attendees_member_index" ON "event_attendees" USING btree ("member_id","state");--> statement-breakpoint
CREATE INDEX "event_attendees_inviter_index" ON "event_attendees" USING btree ("inviter_id") WHERE "event_attendees"."inviter_id" is not null;--> statement-breakpoint
CREATE INDEX "events_city_index" ON "events" USING btree ("city_id","start_at","id","end_at");--> statement-breakpoint
CREATE INDEX "events_start_index" ON "events" USING btree ("start_at","id","end_at");--> statement-breakpoint
CREATE INDEX "events_host_index" ON "events" USING btree ("host_id","start_at","id");--> statement-breakpoint
CREATE INDEX "events_creator_index" ON "events" USING btree ("creator_id","start_at","id");--> statement-breakpoint
CREATE INDEX "events_series_index" ON "events" USING btree ("series_id") WHERE "events"."series_id" is not null;--> statement-breakpoint
CREATE INDEX "events_host_group_index" ON "events" USING btree ("host_group_id") WHERE "events"."host_group_id" is not null;--> statement-breakpoint
CREATE INDEX "events_host_page_index" ON "events" USING btree ("host_page_id") WHERE "events"."host_page_id" is not null;--> statement-breakpoint
CREATE INDEX "feedback_inbox_index" ON "feedback" USING btree ("is_resolved","created_at","id");--> statement-breakpoint
CREATE INDEX "feedback_member_index" ON "feedback" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "group_members_group_index" ON "group_members" USING btree ("group_id","joined_at","member_id");--> statement-breakpoint
CREATE INDEX "group_members_member_index" ON "group_members" USING btree ("member_id","joined_at","group_id");--> statement-breakpoint
CREATE INDEX "group_removals_group_index" ON "group_removals" USING btree ("group_id","removed_at","member_id");--> statement-breakpoint
CREATE INDEX "groups_owner_index" ON "groups" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "groups_city_index" ON "groups" USING btree ("city_id","created_at","id");--> statement-breakpoint
CREATE INDEX "groups_category_index" ON "groups" USING btree ("category","created_at","id");--> statement-breakpoint
CREATE INDEX "groups_newest_index" ON "groups" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "groups_name_index" ON "groups" USING gin ((list_ngrams(search_name, 1, 3) collate "C")) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "stored_responses_time_index" ON "stored_responses" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "members_review_queue_index" ON "members" USING btree ("status_changed_at","id") WHERE "members"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "members_search_point_index" ON "members" USING btree ("search_lat","search_lng","id");--> statement-breakpoint
CREATE INDEX "members_search_interests_index" ON "members" USING gin ("search_interests") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "members_birth_date_index" ON "members" USING btree ("birth_date");--> statement-breakpoint
CREATE INDEX "members_identity_index" ON "members" USING btree ("identity");--> statement-breakpoint
CREATE INDEX "members_newest_index" ON "members" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "members_banned_index" ON "members" USING btree ("status_changed_at","id") WHERE "members"."status" = 'banned';--> statement-breakpoint
CREATE INDEX "members_status_change_index" ON "members" USING btree ("status_changed_at","id");--> statement-breakpoint
CREATE INDEX "members_avatar_index" ON "members" USING btree ("avatar_id");--> statement-breakpoint
CREATE INDEX "profile_photos_member_index" ON "profile_photos" USING btree ("member_id","sort_order");--> statement-breakpoint
CREATE INDEX "profile_photos_replaced_index" ON "profile_photos" USING btree ("replaces_photo_id") WHERE "profile_photos"."replaces_photo_id" is not null;--> statement-breakpoint
CREATE INDEX "profile_photos_review_queue_index" ON "profile_photos" USING btree ("created_at","id") WHERE "profile_photos"."review" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "notification_preferences_token_index" ON "notification_preferences" USING btree ("unsubscribe_token");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_subject_index" ON "notifications" USING btree ("subject_id","recipient_id","type");--> statement-breakpoint
CREATE INDEX "notifications_list_index" ON "notifications" USING btree ("recipient_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("recipient_id","created_at","id") WHERE not "notifications"."is_read";--> statement-breakpoint
CREATE INDEX "notifications_created_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_actor_index" ON "notifications" USING btree ("actor_id") WHERE "notifications"."actor_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_email_index" ON "notifications" USING btree ("email_due_at") WHERE "notifications"."email_due_at" is not null;--> statement-breakpoint
CREATE INDEX "pages_owner_index" ON "pages" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "pages_city_index" ON "pages" USING btree ("city_id","created_at","id");--> statement-breakpoint
CREATE INDEX "pages_type_index" ON "pages" USING btree ("type","created_at","id");--> statement-breakpoint
CREATE INDEX "pages_newest_index" ON "pages" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "pages_name_index" ON "pages" USING gin ((list_ngrams(search_name, 1, 3) collate "C")) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "comments_post_index" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_author_index" ON "comments" USING btree ("author_id","id");--> statement-breakpoint
CREATE INDEX "post_likes_member_index" ON "post_likes" USING btree ("member_id","post_id");--> statement-breakpoint
CREATE INDEX "posts_scope_index" ON "posts" USING btree ("scope_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_author_index" ON "posts" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_profile_index" ON "posts" USING btree ("profile_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_city_index" ON "posts" USING btree ("city_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_map_index" ON "posts" USING btree ("city_id","created_at") WHERE "posts"."lat" is not null;--> statement-breakpoint
CREATE INDEX "posts_newest_index" ON "posts" USING btree ("created_at","id","scope_id","profile_id","author_id");--> statement-breakpoint
CREATE INDEX "posts_group_index" ON "posts" USING btree ("group_id") WHERE "posts"."group_id" is not null;--> statement-breakpoint
CREATE INDEX "posts_page_index" ON "posts" USING btree ("page_id") WHERE "posts"."page_id" is not null;--> statement-breakpoint
CREATE INDEX "posts_photo_index" ON "posts" USING btree ("photo_id") WHERE "posts"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "posts_event_index" ON "posts" USING btree ("event_id") WHERE "posts"."event_id" is not null;--> statement-breakpoint
CREATE INDEX "blocks_blocked_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "follows_follower_index" ON "follows" USING btree ("follower_id","created_at","target_id");--> statement-breakpoint
CREATE INDEX "follows_member_index" ON "follows" USING btree ("member_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "follows_page_index" ON "follows" USING btree ("page_id","created_at","follower_id") WHERE "follows"."page_id" is not null;--> statement-breakpoint
CREATE INDEX "follows_group_index" ON "follows" USING btree ("group_id") WHERE "follows"."group_id" is not null;--> statement-breakpoint
CREATE INDEX "articles_time_index" ON "articles" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "articles_country_index" ON "articles" USING btree ("country_code","kind","published_at","id");--> statement-breakpoint
CREATE INDEX "name_suffixes_area_index" ON "name_suffixes" USING btree ("area","suffix");--> statement-breakpoint
CREATE INDEX "name_suffixes_index" ON "name_suffixes" USING btree ("suffix","member_id","min_query_length","lat","lng","vector");--> statement-breakpoint
CREATE INDEX "search_points_vector_index" ON "search_points" USING gist ("vector",cube(array[lat, lng]));--> statement-breakpoint
CREATE INDEX "uploads_owner_index" ON "uploads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "uploads_created_index" ON "uploads" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "visits_viewed_index" ON "visits" USING btree ("viewed_id","at","viewer_id");--> statement-breakpoint
CREATE INDEX "visits_retention_index" ON "visits" USING btree ("at");--> statement-breakpoint
CREATE INDEX "appeals_queue_index" ON "appeals" USING btree ("created_at","id") WHERE "appeals"."decline_reason" is null;--> statement-breakpoint
CREATE INDEX "audit_entries_created_index" ON "audit_entries" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_member_index" ON "audit_entries" USING btree ("member_id","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_moderator_index" ON "audit_entries" USING btree ("moderator_id");--> statement-breakpoint
CREATE UNIQUE INDEX "report_cases_open_target_index" ON "report_cases" USING btree ("target_id","target_type") WHERE "report_cases"."state" = 'open';--> statement-breakpoint
CREATE INDEX "report_cases_queue_index" ON "report_cases" USING btree ((not "is_urgent"),"created_at","id") WHERE "report_cases"."state" = 'open';--> statement-breakpoint
CREATE INDEX "report_cases_owner_index" ON "report_cases" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "report_evidence_photo_index" ON "report_evidence" USING btree ("photo_id") WHERE "report_evidence"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "reports_case_index" ON "reports" USING btree ("case_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_reporter_index" ON "reports" USING btree ("reporter_id","subject_id");--> statement-breakpoint
CREATE INDEX "reports_open_subject_index" ON "reports" USING btree ("subject_id") WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "challenge_entries_challenge_index" ON "challenge_entries" USING btree ("challenge_id","created_at");--> statement-breakpoint
CREATE INDEX "score_buckets_board_index" ON "score_buckets" USING btree ("board","points","id");--> statement-breakpoint
CREATE INDEX "scores_rank_index" ON "scores" USING btree ("board","negated_points","sequence");--> statement-breakpoint
CREATE INDEX "scores_bucket_index" ON "scores" USING btree ("bucket_id","sequence");--> statement-breakpoint
CREATE INDEX "presences_city_index" ON "presences" USING btree ("city_id");--> statement-breakpoint
CREATE INDEX "presences_expiry_index" ON "presences" USING btree ("expires_at");