import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useOpenPage} from '../../hooks/useOpenPage';

const POLICY_PAGES = ['communityRules', 'privacy'] as const;

export function PolicyLinks() {
  const {t} = useTranslation();
  const openPage = useOpenPage();
  return (
    <View>
      <AppText variant="caption" color="secondary" centered>
        {t('signIn.consent')}
      </AppText>
      <View style={styles.links}>
        {POLICY_PAGES.map(page => (
          <Button
            key={page}
            role="link"
            variant="link"
            label={t(`settings.pages.${page}`)}
            onPress={() => openPage(page)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
