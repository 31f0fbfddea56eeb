import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/ErrorText';
import {Poster, type PosterSubject} from '../../components/poster/Poster';
import {useDescribeError} from '../../hooks/useDescribeError';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import type {usePosterUpload} from './usePosterUpload';

const PREVIEW_WIDTH = 88;

interface PosterFieldProps {
  subject: PosterSubject;
  upload: ReturnType<typeof usePosterUpload>;
  onRemove: () => void;
}

export function PosterField({subject, upload, onRemove}: PosterFieldProps) {
  const {t} = useTranslation();
  const describeError = useDescribeError();
  const hasPoster = subject.posterUrl !== null;
  return (
    <View style={[layout.row, styles.field]}>
      <Poster production={subject} width={PREVIEW_WIDTH} />
      <View style={styles.controls}>
        <Button
          icon="image-outline"
          label={t(
            hasPoster ? 'editor.poster.replace' : 'editor.poster.upload',
          )}
          isBusy={upload.isPending}
          onPress={() => upload.mutate()}
        />
        {hasPoster ? (
          <Button
            variant="danger"
            label={t('editor.poster.remove')}
            onPress={onRemove}
          />
        ) : (
          <AppText variant="caption" color="muted">
            {t('editor.poster.hint')}
          </AppText>
        )}
        {upload.error && <ErrorText message={describeError(upload.error)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.md},
  controls: {flex: 1, gap: spacing.sm},
});
