import type {Card} from '@bambalina/core/catalogue/production';
import type {EntryValues} from '@bambalina/core/diary/change';
import {StyleSheet, View} from 'react-native';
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
  const changeDiary = useChangeDiary();

  async function deleteText() {
    form.editFields({reviewText: undefined, hasSpoilers: undefined});
    await changeDiary(production, {
      kind: 'saveEntry',
      fields: {reviewText: null},
    });
  }

  return (
    <View style={styles.actions}>
      {entry.reviewText !== null && (
        <RemovalButton removal="deleteText" onConfirm={deleteText} />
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
