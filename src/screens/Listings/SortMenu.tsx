import {LISTING_SORTS} from '@bambalina/core/catalogue/listingSort';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {OptionSheet} from '../../components/OptionSheet';
import {Touchable} from '../../components/Touchable';
import {layout} from '../../styles/layout';
import {sizes} from '../../styles/theme';
import {useFilterActions, useFilterState} from './useFilters';

export const SortMenu = memo(function SortMenu() {
  const {t} = useTranslation();
  const sort = useFilterState(state => state.sort);
  const {selectSort} = useFilterActions();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('listings.sortBy');
  const label = t(`listings.sorts.${sort}`);
  return (
    <>
      <Touchable
        aria-label={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={[layout.row, styles.button]}>
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
        <Icon name="swap-vertical" size={16} color="secondary" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={title}
          options={LISTING_SORTS.map(value => ({
            value,
            label: t(`listings.sorts.${value}`),
          }))}
          value={sort}
          onChange={selectSort}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  button: {gap: 2, minHeight: sizes.touchTarget},
});
