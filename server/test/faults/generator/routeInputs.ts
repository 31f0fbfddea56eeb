import {FILE_KINDS} from './files';
import {buildRequiredFields} from './validValues';

export const INPUT_PARTS = ['params', 'query', 'body', 'options'];

function encodeUrlPart(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return encodeURIComponent(String(text).toWellFormed());
}

export function buildUrl(route, {params, query}) {
  const path = route.path.replace(/:(\w+)/g, (_, name) =>
    encodeUrlPart(params[name]),
  );
  const pairs = Object.entries(query).flatMap(([name, value = []]) =>
    [value].flat().map(item => `${name}=${encodeUrlPart(item)}`),
  );
  return `${path}?${pairs.join('&')}`;
}

function buildBody(route, {body, file, options}) {
  if (!route.upload) {
    return route.body && body;
  }
  const formData = new FormData();
  formData.append('file', new Blob([file]), 'file');
  formData.append('options', JSON.stringify(options));
  return formData;
}

export function sendInput(client, route, input) {
  return client.request(
    route.method,
    buildUrl(route, input),
    buildBody(route, input),
  );
}

export function isInputAccepted(route, input) {
  return INPUT_PARTS.every(
    part => route[part]?.safeParse(input[part]).success ?? true,
  );
}

export function buildValidInput(route, samplesByName) {
  return Object.fromEntries(
    INPUT_PARTS.map(part => [
      part,
      buildRequiredFields(route[part], samplesByName),
    ]),
  );
}

function listCandidates(route, {storedIds, samplesByName}) {
  const ids = route.path.includes(':id') ? storedIds : [undefined];
  return ids.flatMap(id =>
    (route.upload ? FILE_KINDS : [{}]).map(({validFile, badFiles = []}) => ({
      input: {
        ...buildValidInput(route, {...samplesByName, id}),
        file: validFile,
      },
      badFiles,
    })),
  );
}

/** Tries each stored id and each kind of file, until the route accepts one. */
export async function findValidInput(client, route, records) {
  let result;
  for (const candidate of listCandidates(route, records)) {
    const response = await sendInput(client, route, candidate.input);
    result = {...candidate, response};
    if (route.upload ? response.status === 200 : response.status !== 404) {
      break;
    }
  }
  return result;
}
