import type {Card} from '@bambalina/core/catalogue/production';
import type {PreviewRow} from '@bambalina/core/history/preview';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {ProductionRow} from '../../components/ProductionRow';
import {Sheet} from '../../components/Sheet';
import {useFormatter} from '../../hooks/useFormatter';
import {spacing} from '../../styles/theme';
import {SourceRow} from './SourceRow';

interface VersionSheetProps {
  row: PreviewRow;
  productions: Record<string, Card>;
  selectedId: string | null;
  /** Null leaves the row out. */
  onSelect: (productionId: string | null) => void;
  onClose: () => void;
}

export function VersionSheet({
  row,
  productions,
  selectedId,
  onSelect,
  onClose,
}: VersionSheetProps) {
  const {t} = useTranslation();
  const title = t('historyImport.chooseVersion');
  const versions = row.candidateIds.flatMap(id => productions[id] ?? []);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('historyImport.skipRow')}
          onPress={() => onSelect(null)}
        />
      }>
      <SourceRow row={row} />
      <View role="radiogroup" aria-label={title} style={styles.versions}>
        {versions.map(version => (
          <VersionOption
            key={version.id}
            version={version}
            isSelected={version.id === selectedId}
            onPress={() => onSelect(version.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface VersionOptionProps {
  version: Card;
  isSelected: boolean;
  onPress: () => void;
}

function VersionOption({version, isSelected, onPress}: VersionOptionProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const openingDate = formatDate(version.openingDate, 'medium');
  return (
    <ProductionRow
      role="radio"
      aria-checked={isSelected}
      production={version}
      onPress={onPress}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'link' : 'muted'}
        />
      }>
      <AppText variant="caption" color="secondary">
        {version.closingDate
          ? `${openingDate} – ${formatDate(version.closingDate, 'medium')}`
          : t('historyImport.openRun', {openingDate})}
      </AppText>
    </ProductionRow>
  );
}

const styles = StyleSheet.create({versions: {gap: spacing.sm}});
