-- Counts the transactions that change what a listing shows, ratings aside, so
-- that a server process can validate its cached listings with one cheap query.
--
-- A transaction takes any row that no other one holds, or else adds a row. A
-- single counter would make every edit wait for a running import.

create function count_catalogue_edit() returns trigger language plpgsql as $$
begin
  if current_setting('bambalina.is_edit_counted', true) = 'true' then
    return null;
  end if;
  perform set_config('bambalina.is_edit_counted', 'true', true);

  update catalogue_edit_counts set edit_count = edit_count + 1
  where id = (select id from catalogue_edit_counts limit 1 for update skip locked);
  if not found then
    insert into catalogue_edit_counts (edit_count) values (1);
  end if;
  return null;
end $$;
--> statement-breakpoint
create trigger catalogue_edit after update on venues
  for each statement execute function count_catalogue_edit();
--> statement-breakpoint
create trigger catalogue_edit after update on works
  for each statement execute function count_catalogue_edit();
--> statement-breakpoint
create trigger catalogue_edit after insert or delete or update of
    work_id, venue_id, title, version_label, poster_image_id, runtime_min, opening_date, closing_date
  on productions
  for each statement execute function count_catalogue_edit();
--> statement-breakpoint
create trigger catalogue_edit after insert or delete or update on performances
  for each statement execute function count_catalogue_edit();
