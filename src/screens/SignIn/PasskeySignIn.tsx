import type {SignInResult} from '@bambalina/core/accounts/routes';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/ErrorText';
import {usePasskeySignIn} from '../../hooks/usePasskeys';
import {layout} from '../../styles/layout';
import {colors, sizes} from '../../styles/theme';

interface PasskeySignInProps {
  onVerified: (result: SignInResult) => Promise<void>;
}

export function PasskeySignIn({onVerified}: PasskeySignInProps) {
  const {t} = useTranslation();
  const signIn = usePasskeySignIn(onVerified);
  return (
    <>
      <View style={layout.row}>
        <View style={styles.divider} />
        <AppText variant="caption" color="muted">
          {t('signIn.or')}
        </AppText>
        <View style={styles.divider} />
      </View>
      <Button
        icon="account-key-outline"
        label={t('passkeys.signIn')}
        isBusy={signIn.isPending}
        onPress={signIn.start}
        style={styles.button}
      />
      <ErrorText message={signIn.errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  divider: {flex: 1, height: 1, backgroundColor: colors.glassRaised},
  button: {minHeight: sizes.button},
});
