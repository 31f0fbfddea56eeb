-- New credits only add terms, so their production's other terms need no rebuild.
create function index_new_credits() returns trigger language plpgsql as $$
begin
  -- The lock makes a concurrent rebuild of the production's terms wait its turn.
  perform from productions where id = any(array(select distinct production_id from changed_rows))
  order by id for no key update;

  insert into search_terms (word, folded_text, production_id, credit_position, closing_date)
  select word, folded_text, production_id, position, closing_date
  from (
    select *, (select closing_date from productions where id = production_id) from changed_rows offset 0
  ) as new_credits, split_search_text(folded_name)
  -- Neighbouring words share an index page.
  order by word using ~<~;
  return null;
end $$;

create or replace trigger search_terms_on_insert after insert on credits
  referencing new table as changed_rows
  for each statement execute function index_new_credits();
