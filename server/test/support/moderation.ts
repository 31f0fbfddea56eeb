export function reportReview(reporter, review, reason = 'Abuse') {
  return reporter.post(`/reviews/${review.id}/reports`, {reason});
}

export function reportConcurrently(reporters, review) {
  return Promise.all(reporters.map(reporter => reportReview(reporter, review)));
}

export async function listCases(editor, status = 'open') {
  return (await editor.get(`/editor/reports?status=${status}`)).body.items;
}

/** Decides the first case of a queue. */
export async function decideFirstCase(editor, decision, queueStatus = 'open') {
  const [{id}] = await listCases(editor, queueStatus);
  return editor.put(`/editor/reports/${id}`, {status: decision});
}

/** Returns the review texts that `viewer` is sent from the log of `author`. */
export async function listReadableTexts(viewer, author) {
  const {body} = await viewer.get(`/users/${author.id}/log`);
  return body.items.flatMap(({reviewText}) => reviewText ?? []);
}
