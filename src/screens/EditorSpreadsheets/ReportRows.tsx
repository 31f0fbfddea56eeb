import type {
  ImportChange,
  ImportFault,
} from '@bambalina/core/spreadsheets/importReport';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {layout} from '../../styles/layout';
import {spacing, type TextColor} from '../../styles/theme';

export function FaultRow({
  fault: {row, column, message},
}: {
  fault: ImportFault;
}) {
  const {t} = useTranslation();
  return (
    <ReportRow
      icon="alert-circle-outline"
      color="danger"
      title={t('catalogueFile.faultLocation', {row, column})}
      detail={message}
    />
  );
}

export function ChangeRow({change}: {change: ImportChange}) {
  const {t} = useTranslation();
  const {row, recordType, action, name, columns} = change;
  const isNew = action === 'created';
  return (
    <ReportRow
      icon={isNew ? 'plus-circle-outline' : 'pencil-outline'}
      color={isNew ? 'success' : 'warning'}
      title={name}
      detail={t(`catalogueFile.${action}.${recordType}`, {
        row,
        columns: columns.join(', '),
      })}
    />
  );
}

interface ReportRowProps {
  icon: IconName;
  color: TextColor;
  title: string;
  detail: string;
}

function ReportRow({icon, color, title, detail}: ReportRowProps) {
  return (
    <View accessible style={[layout.row, styles.row]}>
      <Icon name={icon} size={22} color={color} />
      <View style={layout.fill}>
        <AppText bold>{title}</AppText>
        <AppText variant="label" color="secondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', paddingBottom: spacing.md},
});
