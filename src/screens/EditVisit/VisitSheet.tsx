import {
  MAX_VISIT_NOTE_LENGTH,
  visitFormSchema,
} from '@bambalina/core/diary/fields';
import {listShownVisits} from '@bambalina/core/diary/visits';
import {formatLocalDate} from '@bambalina/core/time/localDate';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CharacterCounter} from '../../components/diary/CharacterCounter';
import type {DiarySheetProps} from '../../components/diary/DiarySheetLoader';
import {DraftFormSheet} from '../../components/diary/DraftFormSheet';
import {RemovalButton} from '../../components/diary/RemovalButton';
import {RemoveEntryButton} from '../../components/diary/RemoveEntryButton';
import {SeenDateField} from '../../components/diary/SeenDateField';
import {ProductionSummary} from '../../components/ProductionRow';
import {TextField} from '../../components/TextField';
import {useChangeDiary, useDiaryItem} from '../../hooks/useDiary';
import {useDraftForm} from '../../hooks/useDraftForm';
import {useNow} from '../../hooks/useNow';
import {layout} from '../../styles/layout';
import {useNewVisitId} from './useNewVisitId';

export function VisitSheet({
  title,
  userId,
  production,
  existingVisitId,
  onClose,
}: DiarySheetProps & {existingVisitId: string | undefined}) {
  const {t} = useTranslation();
  const today = formatLocalDate(useNow());
  const changeDiary = useChangeDiary();
  const entry = useDiaryItem(production.id)?.entry;
  const visits = entry ? listShownVisits(production.id, entry.visits) : [];
  const newVisitId = useNewVisitId(userId, production.id, visits);
  const visitId = existingVisitId ?? newVisitId;
  const stored = visits.find(({id}) => id === visitId) ?? {
    seenOn: today,
    note: null,
  };
  const form = useDraftForm({
    userId,
    production,
    visitId,
    schema: visitFormSchema,
    buildChanges: edits => [
      {kind: 'saveVisit', visitId, fields: {seenOn: stored.seenOn, ...edits}},
    ],
    onSubmitted: onClose,
  });
  const values = {...stored, ...form.edits};
  const text = values.note ?? '';

  async function removeVisit() {
    if (await changeDiary(production, {kind: 'removeVisit', visitId})) {
      form.discardDraft();
      onClose();
    }
  }

  return (
    <DraftFormSheet title={title} form={form} onClose={onClose}>
      <View style={layout.row}>
        <ProductionSummary production={production} />
      </View>
      <SeenDateField
        value={values.seenOn}
        defaultValue={stored.seenOn ?? today}
        today={today}
        onChange={seenOn => form.editFields({seenOn})}
      />
      <TextField
        multiline
        label={t('diary.visit.note')}
        labelAccessory={
          <CharacterCounter text={text} maxLength={MAX_VISIT_NOTE_LENGTH} />
        }
        placeholder={t('diary.visit.notePlaceholder')}
        hint={t('diary.visit.noteHint')}
        error={form.getError('note')}
        value={text}
        onChangeText={note => form.editFields({note})}
      />
      {existingVisitId !== undefined &&
        (visits.length > 1 ? (
          <RemovalButton removal="removeVisit" onConfirm={removeVisit} />
        ) : (
          <RemoveEntryButton
            userId={userId}
            production={production}
            onRemoved={onClose}
          />
        ))}
    </DraftFormSheet>
  );
}
