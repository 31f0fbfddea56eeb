import {parse} from 'node-html-parser';

interface PageRequest {
  language?: string;
  /** Sent as a POST, as a browser submits a form. */
  form?: Record<string, string>;
}

export async function fetchPage(
  url: string,
  {language = 'en-GB', form}: PageRequest = {},
) {
  const response = await fetch(url, {
    headers: {'accept-language': language},
    ...(form && {method: 'POST', body: new URLSearchParams(form)}),
  });
  const source = await response.text();
  const document = parse(source);
  return {
    status: response.status,
    headers: response.headers,
    source,
    getTexts: (selector: string) =>
      document.querySelectorAll(selector).map(({text}) => text.trim()),
    getLinkUrl: (label: string) =>
      document
        .querySelectorAll('a')
        .find(({text}) => text.trim() === label)
        ?.getAttribute('href'),
    getOpenGraphValue: (name: string) =>
      document
        .querySelector(`meta[property="og:${name}"]`)
        ?.getAttribute('content') ?? '',
    getStructuredData: () =>
      JSON.parse(document.querySelector('script')?.rawText ?? 'null'),
  };
}
