CREATE TABLE "price_indexes" (
	"region_code" text NOT NULL,
	"type" text NOT NULL,
	"kind" text NOT NULL,
	"first_month" integer NOT NULL,
	"log_levels" real[] NOT NULL,
	CONSTRAINT "price_indexes_region_code_type_kind_pk" PRIMARY KEY("region_code","type","kind")
);
--> statement-breakpoint
insert into price_indexes
with n as (select region_code, type, kind, left(month, 4)::int * 12 + right(month, 2)::int - 1 as m, log_level from price_index),
s as (select region_code, type, kind, min(m) as a, max(m) as b, jsonb_object_agg(m, log_level) as l from n group by 1, 2, 3)
select region_code, type, kind, a, array(select (l ->> g::text)::real from generate_series(a, b) g order by g) from s;
