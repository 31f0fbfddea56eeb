import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {GhostHeadline} from '../GhostHeadline';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

interface ImportIntroProps {
  ghost: string;
  title: string;
  message: string;
  onPickFile: () => void;
}

export function ImportIntro({
  ghost,
  title,
  message,
  onPickFile,
}: ImportIntroProps) {
  const {t} = useTranslation();
  return (
    <View style={[layout.stack, styles.intro]}>
      <View>
        <GhostHeadline text={ghost} />
        <AppText role="heading" variant="section" centered>
          {title}
        </AppText>
      </View>
      <AppText color="secondary" centered>
        {message}
      </AppText>
      <Button
        variant="primary"
        icon="file-upload-outline"
        label={t('spreadsheet.pickFile')}
        onPress={onPickFile}
      />
    </View>
  );
}

const styles = StyleSheet.create({intro: {marginBottom: spacing.md}});
