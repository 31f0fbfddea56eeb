import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../device/DeviceContext';
import {checkTicketLink} from '../services/ticketLink';
import {useToast} from './useToast';

type TicketUrl = string | null | undefined;

/** Returns a mutation that opens a ticket link, or says that it is unavailable. */
export function useTicketLink(getUrl: () => TicketUrl | Promise<TicketUrl>) {
  const {t} = useTranslation();
  const {links} = useDevice();
  const {showToast} = useToast();
  const message = t('production.ticketLinkUnavailable');

  function openUrl(url: string) {
    links.openUrl(url).catch(() => showToast({message}));
  }

  async function openTicketLink() {
    const url = (await getUrl()) ?? '';
    switch (await checkTicketLink(links, url)) {
      case 'reachable':
        return openUrl(url);
      case 'invalid':
        return showToast({message});
      case 'unreachable':
        return showToast({
          message,
          action: {
            label: t('production.openAnyway'),
            onPress: () => openUrl(url),
          },
        });
    }
  }

  return useMutation({mutationFn: openTicketLink});
}
