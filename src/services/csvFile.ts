import type {TextFile} from '../device/Device';

const BYTE_ORDER_MARK = '\ufeff';

/** Excel needs the byte order mark to read UTF-8, and decoding a response can drop it. */
export function toCsvFile(name: string, csv: string): TextFile {
  const content = csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
  return {name, mimeType: 'text/csv', content};
}
