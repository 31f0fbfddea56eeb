import {
  countRows,
  ROW_GROUPS,
  type RowGroup,
} from '@bambalina/core/history/preview';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {NoticeCard} from '../../components/NoticeCard';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {layout} from '../../styles/layout';
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  spacing,
  type TextColor,
} from '../../styles/theme';
import type {PreviewProps} from './previewProps';
import {SaveLeftOutButton} from './SaveLeftOutButton';

const COUNT_COLORS: Record<RowGroup, TextColor> = {
  matched: 'success',
  undecided: 'warning',
  leftOut: 'primary',
};

interface GroupTabsProps extends PreviewProps {
  group: RowGroup;
  onChange: (group: RowGroup) => void;
}

export function GroupTabs({
  preview,
  historyImport,
  group,
  onChange,
}: GroupTabsProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  return (
    <>
      <View
        role="tablist"
        aria-label={t('historyImport.rows')}
        style={styles.tabs}>
        {ROW_GROUPS.map(name => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === group}
            onPress={() => onChange(name)}
            style={[
              layout.card,
              styles.tab,
              name === group && styles.selected,
            ]}>
            <AppText variant="section" color={COUNT_COLORS[name]} centered>
              {formatNumber(preview.groups[name].rowCount)}
            </AppText>
            <AppText
              variant="caption"
              bold={name === group}
              centered
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {t(`historyImport.groups.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      {preview.groups[group].rowCount === 0 && (
        <NoticeCard message={t(`historyImport.emptyGroups.${group}`)} />
      )}
      {group === 'leftOut' && (
        <SaveLeftOutButton
          rowCount={countRows(preview, historyImport.choices).leftOutRowCount}
          historyImport={historyImport}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', gap: spacing.sm},
  tab: {flex: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm},
  selected: {
    backgroundColor: colors.glassRaised,
    borderColor: colors.outline,
    borderTopColor: colors.outline,
    borderBottomColor: colors.outline,
  },
});
