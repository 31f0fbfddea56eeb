-- Keeps search_terms in step with titles, credits and venue names.
--
-- The length limit keeps a row within the size that a B-tree index accepts.
create function split_search_text(full_text text) returns table (word text, folded_text text)
language sql immutable as $$
  select string_to_table(left(full_text, 300), ' '), left(full_text, 300)
$$;

create function rebuild_search_terms(production_ids uuid[]) returns void language sql as $$
  -- The locks make a concurrent edit of the production or its work wait its turn.
  select from productions join works on works.id = work_id
  where productions.id = any(production_ids)
  order by productions.id
  for no key update of productions for share of works;

  delete from search_terms where production_id = any(production_ids);

  insert into search_terms (word, folded_text, production_id, credit_position, closing_date)
  select word, folded_text, productions.id, credit_position, closing_date
  from productions, lateral (
    select folded_title, null::integer
    union select folded_title, null from works where works.id = work_id
    union all select folded_name, position from credits where production_id = productions.id
  ) as texts(full_text, credit_position), split_search_text(full_text)
  where productions.id = any(production_ids);
$$;

-- tg_argv[0] names the column of changed_rows that holds a production's id.
create function index_changed_rows() returns trigger language plpgsql as $$
begin
  execute format('select rebuild_search_terms(array(select distinct %I from changed_rows))', tg_argv[0]);
  return null;
end $$;

create trigger search_terms_on_insert after insert on productions
  referencing new table as changed_rows
  for each statement execute function index_changed_rows('id');
create trigger search_terms_on_delete after delete on productions
  referencing old table as changed_rows
  for each statement execute function index_changed_rows('id');
create trigger search_terms_on_insert after insert on credits
  referencing new table as changed_rows
  for each statement execute function index_changed_rows('production_id');
create trigger search_terms_on_update after update on credits
  referencing new table as changed_rows
  for each statement execute function index_changed_rows('production_id');
create trigger search_terms_on_delete after delete on credits
  referencing old table as changed_rows
  for each statement execute function index_changed_rows('production_id');

create function index_production() returns trigger language plpgsql as $$
begin
  perform rebuild_search_terms(array[new.id]);
  return null;
end $$;

create trigger search_terms_on_update after update of folded_title, work_id, closing_date on productions
  for each row
  when ((old.folded_title, old.work_id, old.closing_date)
    is distinct from (new.folded_title, new.work_id, new.closing_date))
  execute function index_production();

create function index_work() returns trigger language plpgsql as $$
begin
  perform rebuild_search_terms(array(select id from productions where work_id = new.id));
  return null;
end $$;

create trigger search_terms_on_update after update of folded_title on works
  for each row when (old.folded_title <> new.folded_title)
  execute function index_work();

create function index_venue() returns trigger language plpgsql as $$
begin
  -- `old` is null for an insert and `new` for a delete, and then selects no row.
  delete from search_terms where venue_id = old.id;
  insert into search_terms (word, folded_text, venue_id)
  select word, folded_text, new.id from split_search_text(new.folded_name);
  return null;
end $$;

create trigger search_terms_on_write after insert or delete or update of folded_name on venues
  for each row execute function index_venue();
