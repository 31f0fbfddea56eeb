/** Returns the rows whose stored counters differ from a recount. */
export function findWrongCounters(server) {
  return server.query(`
    select 'production' as kind, id from productions p
    where (rating_sum, rating_count, review_count) <> (
      select coalesce(sum(score), 0), count(score), count(review_text) filter (where not hidden)
      from log_entries where production_id = p.id
    ) or score_counts <> array(
      select (select count(*)::integer from log_entries where production_id = p.id and score = n)
      from generate_series(1, 10) n
    )
    union all
    select 'user', id from users u
    where seen_count <> (select count(*) from log_entries where user_id = u.id)
      or follower_count <> (select count(*) from follows where followee_id = u.id)
      or following_count <> (select count(*) from follows where follower_id = u.id)
    union all
    select 'entry', id from log_entries e
    where like_count <> (select count(*) from review_likes where log_entry_id = e.id)`);
}
