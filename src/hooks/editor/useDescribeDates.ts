import {useTranslation} from 'react-i18next';
import {useFormatter} from '../useFormatter';

/** Returns a function that words a run or a repeat. A null `lastDate` is open-ended. */
export function useDescribeDates() {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  return (firstDate: string, lastDate: string | null): string =>
    lastDate === null
      ? t('editor.fromDate', {date: formatDate(firstDate, 'medium')})
      : `${formatDate(firstDate, 'medium')} – ${formatDate(lastDate, 'medium')}`;
}
