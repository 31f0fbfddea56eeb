import {useMutation} from '@tanstack/react-query';
import type {TextFile} from '../device/Device';
import {useDevice} from '../device/DeviceContext';
import {useServices} from './useServices';
import {useToast} from './useToast';

function toCalendarFile(date: string, content: string): TextFile {
  return {name: `bambalina-${date}.ics`, mimeType: 'text/calendar', content};
}

/** `date` names the file. */
export function useSharePerformanceCalendar(date: string) {
  const {api} = useServices();
  const {sharing} = useDevice();
  const {showError} = useToast();
  return useMutation({
    async mutationFn(id: string) {
      const content = await api.call('getPerformanceCalendar', {params: {id}});
      await sharing.shareFile(toCalendarFile(date, content));
    },
    onError: showError,
  });
}

/** `date` names the file. */
export function useShareTripCalendar(date: string) {
  const {api} = useServices();
  const {sharing} = useDevice();
  const {showError} = useToast();
  return useMutation({
    async mutationFn(performanceIds: string[]) {
      const content = await api.call('getTripCalendar', {
        body: {performanceIds},
      });
      await sharing.shareFile(toCalendarFile(date, content));
    },
    onError: showError,
  });
}
