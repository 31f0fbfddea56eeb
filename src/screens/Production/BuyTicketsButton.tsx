import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useDevice} from '../../device/DeviceContext';
import type {ProductionQuery} from '../../hooks/useProduction';
import {useToast} from '../../hooks/useToast';
import {checkTicketLink} from '../../services/ticketLink';

export function BuyTicketsButton({query}: {query: ProductionQuery}) {
  const {t} = useTranslation();
  const {links} = useDevice();
  const {showToast} = useToast();
  const message = t('production.ticketLinkUnavailable');

  function openUrl(url: string) {
    links.openUrl(url).catch(() => showToast({message}));
  }

  async function openTicketLink() {
    // A cached card has no link, and the tap may come before the detail does.
    const detail = query.detail ?? (await query.refetch()).data;
    const url = detail?.ticketUrl ?? '';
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

  const opening = useMutation({mutationFn: openTicketLink});
  return (
    <Button
      variant="primary"
      label={t('production.buyTickets')}
      trailingIcon="open-in-new"
      isBusy={opening.isPending}
      onPress={() => opening.mutate()}
    />
  );
}
