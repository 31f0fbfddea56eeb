import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {GhostHeadline} from '../../components/GhostHeadline';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

export function ImportIntro({onPickFile}: {onPickFile: () => void}) {
  const {t} = useTranslation();
  return (
    <View style={[layout.stack, styles.intro]}>
      <View>
        <GhostHeadline text={t('catalogueFile.ghost')} />
        <AppText role="heading" variant="section" centered>
          {t('catalogueFile.importTitle')}
        </AppText>
      </View>
      <AppText color="secondary" centered>
        {t('catalogueFile.importIntro')}
      </AppText>
      <Button
        variant="primary"
        icon="file-upload-outline"
        label={t('catalogueFile.pickFile')}
        onPress={onPickFile}
      />
    </View>
  );
}

const styles = StyleSheet.create({intro: {marginBottom: spacing.md}});
