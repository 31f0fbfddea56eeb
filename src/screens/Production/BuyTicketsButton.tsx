import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import type {ProductionQuery} from '../../hooks/useProduction';
import {useTicketLink} from '../../hooks/useTicketLink';

export function BuyTicketsButton({query}: {query: ProductionQuery}) {
  const {t} = useTranslation();
  const opening = useTicketLink(async () => {
    // A cached card has no link, and the tap may come before the detail does.
    const detail = query.detail ?? (await query.refetch()).data;
    return detail?.ticketUrl;
  });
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
