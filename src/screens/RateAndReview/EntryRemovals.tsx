import type {Card} from '@bambalina/core/catalogue/production';
import type {EntryValues} from '@bambalina/core/diary/change';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {RemovalButton} from '../../components/diary/RemovalButton';
import {RemoveEntryButton} from '../../components/diary/RemoveEntryButton';
import {useChangeDiary} from '../../hooks/useDiary';
import type {DraftForm} from '../../hooks/useDraftForm';
import {spacing} from '../../styles/theme';

interface EntryRemovalsProps {
  userId: string;
  production: Card;
  entry: EntryValues;
  form: DraftForm;
  onEntryRemoved: () => void;
}

/** Each removal takes effect at once, without Save. */
export function EntryRemovals({
  userId,
  production,
  entry,
  form,
  onEntryRemoved,
}: EntryRemovalsProps) {
  const {t} = useTranslation();
  const changeDiary = useChangeDiary();

  async function deleteText() {
    form.editFields({reviewText: undefined, hasSpoilers: undefined});
    await changeDiary(production, {
      kind: 'saveEntry',
      fields: {reviewText: null},
    });
  }

  async function clearRating() {
    form.editFields({score: undefined});
    await changeDiary(production, {kind: 'saveEntry', fields: {score: null}});
  }

  return (
    <View style={styles.actions}>
      {entry.reviewText !== null && (
        <RemovalButton removal="deleteText" onConfirm={deleteText} />
      )}
      {entry.score !== null && (
        <Button
          variant="danger"
          label={t('diary.clearRating')}
          onPress={clearRating}
        />
      )}
      <RemoveEntryButton
        userId={userId}
        production={production}
        onRemoved={onEntryRemoved}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});
