-- Every counter is maintained here, in the transaction of the row it counts, so
-- writes, cascading deletes and imports all keep it right.
--
-- Each trigger runs once per statement and locks the counted rows in id order,
-- which keeps concurrent bulk statements from deadlocking.

create type entry_delta as (production_id uuid, score smallint, has_review boolean, sign integer);
--> statement-breakpoint
create function to_entry_delta(entry log_entries, sign integer) returns entry_delta
language sql immutable
return (entry.production_id, entry.score, entry.review_text is not null and not entry.hidden, sign)::entry_delta;
--> statement-breakpoint
create function update_production_counters() returns trigger language plpgsql as $$
declare
  deltas entry_delta[] := '{}';
  total record;
begin
  if tg_op <> 'INSERT' then
    deltas := deltas || array(select to_entry_delta(old_rows, -1) from old_rows);
  end if;
  if tg_op <> 'DELETE' then
    deltas := deltas || array(select to_entry_delta(new_rows, 1) from new_rows);
  end if;

  for total in
    select production_id, score,
      coalesce(sum(sign) filter (where score is not null), 0) as rating_delta,
      coalesce(sum(sign) filter (where has_review), 0) as review_delta
    from unnest(deltas)
    group by production_id, score
    order by production_id
  loop
    continue when total.rating_delta = 0 and total.review_delta = 0;
    -- An unscored group has a rating_delta of 0, so its array index is arbitrary.
    update productions set
      rating_count = rating_count + total.rating_delta,
      rating_sum = rating_sum + total.rating_delta * coalesce(total.score, 0),
      score_counts[coalesce(total.score, 1)] = score_counts[coalesce(total.score, 1)] + total.rating_delta,
      review_count = review_count + total.review_delta
    where id = total.production_id;
  end loop;
  return null;
end $$;
--> statement-breakpoint
create trigger production_counters_on_insert after insert on log_entries
  referencing new table as new_rows
  for each statement execute function update_production_counters();
--> statement-breakpoint
create trigger production_counters_on_update after update on log_entries
  referencing old table as old_rows new table as new_rows
  for each statement execute function update_production_counters();
--> statement-breakpoint
create trigger production_counters_on_delete after delete on log_entries
  referencing old table as old_rows
  for each statement execute function update_production_counters();
--> statement-breakpoint

-- In the functions below, tg_argv[0] is 1 for an insert and -1 for a delete.

create function update_seen_counts() returns trigger language plpgsql as $$
declare
  total record;
begin
  for total in
    select user_id, count(*) * tg_argv[0]::integer as delta
    from changed_rows group by user_id order by user_id
  loop
    update users set seen_count = seen_count + total.delta where id = total.user_id;
  end loop;
  return null;
end $$;
--> statement-breakpoint
create trigger count_seen_on_insert after insert on log_entries
  referencing new table as changed_rows
  for each statement execute function update_seen_counts('1');
--> statement-breakpoint
create trigger count_seen_on_delete after delete on log_entries
  referencing old table as changed_rows
  for each statement execute function update_seen_counts('-1');
--> statement-breakpoint

create function update_follow_counts() returns trigger language plpgsql as $$
declare
  total record;
begin
  for total in
    select side.user_id,
      sum(side.follower_delta) * tg_argv[0]::integer as follower_delta,
      sum(side.following_delta) * tg_argv[0]::integer as following_delta
    from changed_rows,
      lateral (values (followee_id, 1, 0), (follower_id, 0, 1)) as side(user_id, follower_delta, following_delta)
    group by side.user_id order by side.user_id
  loop
    update users set
      follower_count = follower_count + total.follower_delta,
      following_count = following_count + total.following_delta
    where id = total.user_id;
  end loop;
  return null;
end $$;
--> statement-breakpoint
create trigger count_follows_on_insert after insert on follows
  referencing new table as changed_rows
  for each statement execute function update_follow_counts('1');
--> statement-breakpoint
create trigger count_follows_on_delete after delete on follows
  referencing old table as changed_rows
  for each statement execute function update_follow_counts('-1');
--> statement-breakpoint

create function update_like_counts() returns trigger language plpgsql as $$
declare
  total record;
begin
  for total in
    select log_entry_id, count(*) * tg_argv[0]::integer as delta
    from changed_rows group by log_entry_id order by log_entry_id
  loop
    update log_entries set like_count = like_count + total.delta where id = total.log_entry_id;
  end loop;
  return null;
end $$;
--> statement-breakpoint
create trigger count_likes_on_insert after insert on review_likes
  referencing new table as changed_rows
  for each statement execute function update_like_counts('1');
--> statement-breakpoint
create trigger count_likes_on_delete after delete on review_likes
  referencing old table as changed_rows
  for each statement execute function update_like_counts('-1');
