import type {Removals} from '@bambalina/core/editor/queries';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../useFormatter';

/** Returns a function that gives the sentence to show for a dry run's outcome. */
export function useDescribeRemovals(): (removals: Removals) => string {
  const {t} = useTranslation();
  const {formatStartTime} = useFormatter();
  return ({removedStartTimes}) => {
    const count = removedStartTimes.length;
    const firstStart = removedStartTimes[0];
    const lastStart = removedStartTimes[count - 1];
    if (!firstStart || !lastStart) {
      return t('editor.removals.none');
    }
    return t('editor.removals.message', {
      count,
      first: formatStartTime(firstStart, 'medium'),
      last: formatStartTime(lastStart, 'medium'),
    });
  };
}
