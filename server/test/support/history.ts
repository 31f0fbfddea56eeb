/** `content` is a Buffer, or the lines of a CSV file. */
export function uploadHistory(user, path, content, options = {}) {
  const bytes = Array.isArray(content) ? content.join('\n') : content;
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'history');
  form.append('options', JSON.stringify(options));
  return user.post(path, form);
}

export async function importHistory(user, content, options) {
  return (await uploadHistory(user, '/me/history', content, options)).body;
}

/** Returns the user's entries without their ids, in a stable order. */
export async function readDiary(user) {
  const {items} = (await user.get('/me/log')).body;
  return items
    .map(({production, score, seenOn, reviewText, hasSpoilers, visits}) => ({
      name: `${production.title} ${production.versionLabel}`,
      score,
      seenOn,
      reviewText,
      hasSpoilers,
      visits: visits.map(visit => [visit.seenOn, visit.note]).sort(),
    }))
    .sort((left, right) => left.name.localeCompare(right.name));
}

/** Two closed versions of Medea, and one of The Seagull that is still running. */
export async function createArchive(server) {
  const work = await server.createWork({title: 'Medea'});
  return {
    oldMedea: await server.createProduction({
      work,
      title: 'Medea',
      versionLabel: '2001',
      venue: await server.createVenue({name: 'St. Anne Theatre'}),
      openingDate: '2001-02-01',
      closingDate: '2001-11-30',
    }),
    newMedea: await server.createProduction({
      work,
      title: 'Medea',
      versionLabel: '2019',
      venue: await server.createVenue({name: 'Harbour Playhouse'}),
      openingDate: '2019-03-01',
      closingDate: '2019-09-30',
    }),
    seagull: await server.createProduction({
      title: 'The Seagull',
      versionLabel: '2020',
      venue: await server.createVenue({name: 'Teatro Olímpico'}),
    }),
  };
}
