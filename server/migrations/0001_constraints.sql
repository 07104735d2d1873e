CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE "acting_appointments" ADD CONSTRAINT "acting_appointments_no_overlap"
  EXCLUDE USING gist ("org_id" WITH =, "principal_id" WITH =, daterange("start_date", "end_date", '[]') WITH &&)
  WHERE ("revoked_at" IS NULL);
--> statement-breakpoint
CREATE FUNCTION reject_audit_event_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_events is append-only: % is not allowed', TG_OP;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER "audit_events_append_only" BEFORE UPDATE OR DELETE OR TRUNCATE ON "audit_events"
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_event_change();
--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_no_room_overlap"
  EXCLUDE USING gist ("room_id" WITH =, tstzrange("start", "end") WITH &&)
  WHERE ("cancelled_at" IS NULL);

--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gin;
--> statement-breakpoint
-- Every search reads the whole pending list, so it is kept far below the default of 4 MB.
CREATE INDEX "search_passages_grams" ON "search_passages"
  USING gin ("org_id", "listed_at", "gram_hashes") WITH (gin_pending_list_limit = 256);
--> statement-breakpoint
-- Large values move out of line, which keeps the heap that a search reads for its candidates small.
ALTER TABLE "search_passages" SET (toast_tuple_target = 128),
  ALTER COLUMN "search_key" SET STORAGE EXTERNAL,
  ALTER COLUMN "gram_hashes" SET STORAGE EXTERNAL;
