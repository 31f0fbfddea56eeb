import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {layout} from '../../styles/layout';
import {spacing, textColors} from '../../styles/theme';

interface FileCardProps {
  name: string;
  isChecking: boolean;
  canClose: boolean;
  onClose: () => void;
}

export function FileCard({name, isChecking, canClose, onClose}: FileCardProps) {
  const {t} = useTranslation();
  return (
    <View style={[layout.card, layout.row, styles.card]}>
      {isChecking ? (
        <ActivityIndicator aria-hidden color={textColors.link} />
      ) : (
        <Icon name="file-table-outline" size={24} color="link" />
      )}
      <View aria-live="polite" style={layout.fill}>
        <AppText bold numberOfLines={2}>
          {name}
        </AppText>
        {isChecking && (
          <AppText variant="caption" color="secondary">
            {t('spreadsheet.checking')}
          </AppText>
        )}
      </View>
      <IconButton
        variant="plain"
        icon="close"
        label={t('spreadsheet.closeFile')}
        disabled={!canClose}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.sm, paddingRight: spacing.sm},
});
