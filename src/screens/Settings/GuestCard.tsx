import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';

export function GuestCard() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={[layout.card, layout.stack]}>
      <AppText color="secondary" centered>
        {t('settings.guestIntro')}
      </AppText>
      <Button
        variant="primary"
        label={t('signIn.title')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </View>
  );
}
