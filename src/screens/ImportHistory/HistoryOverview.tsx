import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {ScrollContent} from '../../components/ScrollContent';
import {Section} from '../../components/Section';
import {ImportIntro} from '../../components/spreadsheet/ImportIntro';
import type {PickedFile} from '../../device/Device';
import {useDevice} from '../../device/DeviceContext';
import {useHistoryExport} from '../../hooks/useHistoryFile';
import {useToast} from '../../hooks/useToast';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

const GUIDE_ITEMS = [
  {key: 'columns', icon: 'table'},
  {key: 'entries', icon: 'shield-check-outline'},
  {key: 'privacy', icon: 'lock-outline'},
] as const;

interface HistoryOverviewProps {
  onFilePicked: (file: PickedFile | null) => void;
}

export function HistoryOverview({onFilePicked}: HistoryOverviewProps) {
  const {t} = useTranslation();
  const {pickers} = useDevice();
  const {showError} = useToast();
  const historyExport = useHistoryExport();
  return (
    <ScrollContent>
      <ImportIntro
        ghost={t('historyImport.ghost')}
        title={t('historyImport.importTitle')}
        message={t('historyImport.importIntro')}
        onPickFile={() =>
          pickers.pickSpreadsheet().then(onFilePicked, showError)
        }
      />
      <View style={[layout.card, layout.stack]}>
        {GUIDE_ITEMS.map(({key, icon}) => (
          <View key={key} style={[layout.row, styles.guideItem]}>
            <Icon name={icon} size={22} color="link" />
            <AppText variant="label" color="secondary" style={layout.fill}>
              {t(`historyImport.guide.${key}`)}
            </AppText>
          </View>
        ))}
      </View>
      <Section title={t('historyImport.exportTitle')}>
        <AppText color="secondary">{t('historyImport.exportIntro')}</AppText>
        <Button
          icon="export-variant"
          label={t('historyImport.export')}
          isBusy={historyExport.isPending}
          onPress={() => historyExport.mutate()}
        />
      </Section>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({guideItem: {gap: spacing.md}});
