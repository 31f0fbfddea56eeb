import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDescribeError} from '../hooks/useDescribeError';
import {layout} from '../styles/layout';
import {AppText} from './AppText';
import {Button} from './Button';

export function RetryNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  const {t} = useTranslation();
  const describeError = useDescribeError();
  return (
    <View style={[layout.card, layout.row]}>
      <AppText variant="label" color="secondary" style={layout.fill}>
        {describeError(error)}
      </AppText>
      <Button
        label={t('common.retry')}
        icon="refresh"
        onPress={() => onRetry()}
      />
    </View>
  );
}
