import type {Formatter} from '../i18n/formatter';
import {useServices} from './useServices';

export function useFormatter(): Formatter {
  return useServices().formatter;
}
