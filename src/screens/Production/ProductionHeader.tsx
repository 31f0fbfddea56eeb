import type {Card} from '@bambalina/core/catalogue/production';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {ScrolledTitle} from '../../components/ScrolledTitle';
import {StackHeader} from '../../components/StackHeader';
import {useAppNavigation} from '../../navigation/routes';

interface ProductionHeaderProps {
  production: Card | undefined;
  isScrolled: boolean;
}

export function ProductionHeader({
  production,
  isScrolled,
}: ProductionHeaderProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (!production || !isScrolled) {
    return <StackHeader />;
  }
  const {id, title} = production;
  return (
    <StackHeader
      title={<ScrolledTitle title={title} />}
      action={
        <IconButton
          icon="export-variant"
          label={t('production.share', {title})}
          onPress={() =>
            navigation.navigate('ShareProduction', {productionId: id})
          }
        />
      }
    />
  );
}
