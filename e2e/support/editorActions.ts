import {DAY_MS} from '@bambalina/core/time/durations';
import {getButton, signIn} from './actions';

/** Signs a new editor in, opens `path`, and returns the editor's HTTP client. */
export async function openAsEditor(page, server, path) {
  const editor = await server.createUser({role: 'editor'});
  await signIn(page, server, editor, path);
  return editor;
}

/** A date, time, work or venue field, which is named "label: value". */
export function getPickerField(page, label) {
  return getButton(page, new RegExp(`^${label}: `));
}

export async function pickDateOrTime(page, label, value) {
  await getPickerField(page, label).click();
  await page.getByLabel(label, {exact: true}).fill(value);
  await getPickerField(page, label).click();
}

/** Counts from a Monday that is 2 to 8 days ahead, so it is future in every zone. */
export function getDateAfterMonday(dayCount) {
  const earliestDate = new Date(Date.now() + 2 * DAY_MS);
  const daysUntilMonday = (8 - earliestDate.getUTCDay()) % 7;
  const instant =
    earliestDate.getTime() + (daysUntilMonday + dayCount) * DAY_MS;
  return new Date(instant).toISOString().slice(0, 10);
}
