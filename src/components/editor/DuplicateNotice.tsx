import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors, radii, spacing} from '../../styles/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

const MAX_SHOWN_COUNT = 3;

interface DuplicateNoticeProps<Item> {
  candidates: Item[] | undefined;
  /** The record being edited, which is no duplicate of itself. */
  editedId: string | undefined;
  renderItem: (item: Item) => ReactNode;
}

export function DuplicateNotice<Item extends {id: string}>({
  candidates = [],
  editedId,
  renderItem,
}: DuplicateNoticeProps<Item>) {
  const {t} = useTranslation();
  const duplicates = candidates
    .filter(({id}) => id !== editedId)
    .slice(0, MAX_SHOWN_COUNT);
  if (duplicates.length === 0) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.notice}>
      <View style={layout.row}>
        <Icon name="alert-outline" color="warning" />
        <AppText variant="label" color="warning" bold style={layout.fill}>
          {t('editor.likelyDuplicate')}
        </AppText>
      </View>
      {duplicates.map(item => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    padding: 12,
    borderRadius: radii.card,
    backgroundColor: colors.amberFill,
  },
});
