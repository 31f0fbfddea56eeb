-- The catalogue's version covers what a listing, a card or the editor's summary shows.

create or replace trigger catalogue_edit after insert or delete or update on venues
  for each statement execute function count_catalogue_edit();
create or replace trigger catalogue_edit after insert or delete or update on works
  for each statement execute function count_catalogue_edit();
create or replace trigger catalogue_edit after insert or delete or update of
    work_id, venue_id, title, version_label, poster_image_id, runtime_min, ticket_url, opening_date, closing_date
  on productions
  for each statement execute function count_catalogue_edit();

-- A statement trigger would fire for each batch of the hourly job, although most
-- change no row, and every process would reload its listings each time.
create or replace trigger catalogue_edit after insert or delete or update on performances
  for each row when (current_setting('bambalina.is_edit_counted', true) is distinct from 'true')
  execute function count_catalogue_edit();
