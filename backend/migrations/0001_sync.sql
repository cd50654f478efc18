CREATE TABLE "sync_months" (
	"data_set" text NOT NULL,
	"district_code" text NOT NULL,
	"month" text NOT NULL,
	"waiting" boolean NOT NULL,
	"read_on" date,
	CONSTRAINT "sync_months_data_set_district_code_month_pk" PRIMARY KEY("data_set","district_code","month")
);
--> statement-breakpoint
CREATE TABLE "sync_sources" (
	"id" text PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"problem" text,
	"last_run_at" timestamp with time zone NOT NULL,
	"last_success_at" timestamp with time zone
);
