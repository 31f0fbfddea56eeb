import {clampToRun} from '@bambalina/core/catalogue/runDates';
import type {ProductionRecord} from '@bambalina/core/editor/records';
import {createOptionalTextSchema} from '@bambalina/core/validation/formFields';
import {localDateSchema} from '@bambalina/core/validation/scalars';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {DateField} from '../../components/editor/DateField';
import {ErrorText} from '../../components/ErrorText';
import {Sheet} from '../../components/Sheet';
import {useForm} from '../../hooks/useForm';
import {useUpdateProduction} from '../../hooks/editor/useUpdateProduction';

const closingDateFormSchema = z.object({
  closingDate: createOptionalTextSchema(localDateSchema),
});

interface ClosingDateSheetProps {
  production: ProductionRecord;
  onClose: () => void;
}

export function ClosingDateSheet({production, onClose}: ClosingDateSheetProps) {
  const {t} = useTranslation();
  const {updateProduction, confirmation} = useUpdateProduction();
  const [original] = useState(production);
  const form = useForm({
    schema: closingDateFormSchema,
    initialValues: {closingDate: original.closingDate ?? ''},
    async onSubmit(fields) {
      if (await updateProduction(original, fields)) {
        onClose();
      }
    },
  });
  return (
    <Sheet
      title={t('editor.performances.closeOrExtend')}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('common.save')}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <DateField
        form={form}
        name="closingDate"
        defaultValue={clampToRun(original, original.venueToday)}
        minimumDate={original.openingDate}
        emptyLabel={t('editor.productions.openRun')}
        hint={t('editor.performances.closingHint')}
      />
      <ErrorText message={form.submitError} />
      {confirmation && <ConfirmSheet {...confirmation} />}
    </Sheet>
  );
}
