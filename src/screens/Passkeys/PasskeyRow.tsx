import type {Passkey} from '@bambalina/core/accounts/passkeyRoutes';
import {formatLocalDate} from '@bambalina/core/time/localDate';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {useFormatter} from '../../hooks/useFormatter';
import {useRemovePasskey} from '../../hooks/usePasskeys';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

export function PasskeyRow({passkey}: {passkey: Passkey}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const removePasskey = useRemovePasskey();
  const [isConfirming, setIsConfirming] = useState(false);

  function formatInstant(instant: string): string {
    return formatDate(formatLocalDate(Date.parse(instant)), 'medium');
  }

  const addedOn = formatInstant(passkey.createdAt);
  return (
    <View style={[layout.card, layout.row, styles.row]}>
      <Icon name="key-variant" size={22} color="secondary" />
      <View style={layout.fill}>
        <AppText bold>{t('passkeys.addedOn', {date: addedOn})}</AppText>
        <AppText variant="caption" color="secondary">
          {passkey.lastUsedAt
            ? t('passkeys.lastUsedOn', {
                date: formatInstant(passkey.lastUsedAt),
              })
            : t('passkeys.neverUsed')}
        </AppText>
      </View>
      <IconButton
        variant="plain"
        icon="trash-can-outline"
        color="danger"
        label={t('passkeys.remove.label', {date: addedOn})}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('passkeys.remove.title')}
          message={t('passkeys.remove.message')}
          confirmLabel={t('passkeys.remove.confirm')}
          onConfirm={() => removePasskey.mutateAsync(passkey.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: 12, paddingVertical: 12, paddingRight: spacing.sm},
});
