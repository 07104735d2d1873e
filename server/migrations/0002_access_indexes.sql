CREATE INDEX "acting_appointments_org_id_end_date_index" ON "acting_appointments" USING btree ("org_id","end_date");--> statement-breakpoint
CREATE INDEX "approvals_unit_id_index" ON "approvals" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "documents_by_unit" ON "documents" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "documents_by_reader" ON "documents" USING gin ("reader_ids") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "documents_by_access_unit" ON "documents" USING gin ("access_unit_ids") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "documents_visible_to_all_units" ON "documents" USING btree ("org_id","direction") WHERE "documents"."is_visible_to_all_units";--> statement-breakpoint
CREATE INDEX "forwards_to_unit_id_index" ON "forwards" USING btree ("to_unit_id");