import {EMPTY_ENTRY} from '@bambalina/core/diary/change';
import {buildEntryChanges} from '@bambalina/core/diary/entryEdits';
import {entryFormSchema, MAX_REVIEW_LENGTH} from '@bambalina/core/diary/fields';
import {getSeenOn} from '@bambalina/core/diary/visits';
import {formatLocalDate} from '@bambalina/core/time/localDate';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {CharacterCounter} from '../../components/diary/CharacterCounter';
import type {DiarySheetProps} from '../../components/diary/DiarySheetLoader';
import {DraftFormSheet} from '../../components/diary/DraftFormSheet';
import {SeenDateField} from '../../components/diary/SeenDateField';
import {SwitchRow} from '../../components/SwitchRow';
import {TextField} from '../../components/TextField';
import {useChangeDiary, useDiaryItem} from '../../hooks/useDiary';
import {useDraftForm} from '../../hooks/useDraftForm';
import {useNow} from '../../hooks/useNow';
import {EntryRemovals} from './EntryRemovals';
import {ScoreHeader} from './ScoreHeader';
import {ScoreSelector} from './ScoreSelector';

export function EntrySheet({
  title,
  userId,
  production,
  onClose,
}: DiarySheetProps) {
  const {t} = useTranslation();
  const today = formatLocalDate(useNow());
  const changeDiary = useChangeDiary();
  const item = useDiaryItem(production.id);
  const entry = item?.entry ?? null;
  const form = useDraftForm({
    userId,
    production,
    schema: entryFormSchema,
    buildChanges: edits => buildEntryChanges(production.id, entry, edits),
    onSubmitted: onClose,
  });
  const storedSeenOn = entry ? getSeenOn(entry.visits) : today;
  const values = {
    ...(entry ?? EMPTY_ENTRY),
    seenOn: storedSeenOn,
    ...form.edits,
  };
  const text = values.reviewText ?? '';

  const {editFields} = form;
  const hasStoredScore = Boolean(entry?.score);
  const selectScore = useCallback(
    (score: number) => editFields({score}),
    [editFields],
  );
  const clearRating = useCallback(async () => {
    editFields({score: undefined});
    if (hasStoredScore) {
      await changeDiary(production, {kind: 'saveEntry', fields: {score: null}});
    }
  }, [editFields, hasStoredScore, changeDiary, production]);

  return (
    <DraftFormSheet title={title} form={form} onClose={onClose}>
      <ScoreHeader production={production} score={values.score} />
      <ScoreSelector
        value={values.score}
        onChange={selectScore}
        onClear={clearRating}
      />
      <SeenDateField
        value={values.seenOn}
        defaultValue={storedSeenOn ?? today}
        today={today}
        onChange={seenOn => editFields({seenOn})}
      />
      <TextField
        multiline
        label={t('diary.review')}
        labelAccessory={
          <CharacterCounter text={text} maxLength={MAX_REVIEW_LENGTH} />
        }
        placeholder={t('diary.reviewPlaceholder')}
        hint={item?.syncedEntry?.hidden ? t('diary.hiddenReview') : undefined}
        error={form.getError('reviewText')}
        value={text}
        onChangeText={reviewText => editFields({reviewText})}
      />
      <SwitchRow
        label={t('diary.containsSpoilers')}
        description={t('diary.spoilersHint')}
        value={values.hasSpoilers === true}
        onChange={hasSpoilers => editFields({hasSpoilers})}
      />
      {entry && (
        <EntryRemovals
          userId={userId}
          production={production}
          entry={entry}
          form={form}
          onEntryRemoved={onClose}
        />
      )}
    </DraftFormSheet>
  );
}
