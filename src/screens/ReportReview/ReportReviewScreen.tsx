import {withMessage} from '@bambalina/core/validation/issueMessage';
import {createBlankableTextSchema} from '@bambalina/core/validation/text';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {DiscardChangesGuard} from '../../components/DiscardChangesGuard';
import {ErrorText} from '../../components/ErrorText';
import {Field} from '../../components/Field';
import {RadioGroup} from '../../components/RadioGroup';
import {SheetFrame} from '../../components/SheetFrame';
import {TextField} from '../../components/TextField';
import {useForm} from '../../hooks/useForm';
import {useModerationActions} from '../../hooks/useModeration';
import {useToast} from '../../hooks/useToast';
import type {ScreenProps} from '../../navigation/routes';

const CATEGORIES = ['spoilers', 'abuse', 'spam', 'offTopic', 'other'] as const;

// Leaves room for the category within the 500 characters of a report's reason.
const MAX_DETAILS_LENGTH = 450;

const reportFormSchema = z
  .object({
    category: z
      .string()
      .refine(
        category => category !== '',
        withMessage({en: 'Choose a reason.', es: 'Elegí un motivo.'}),
      ),
    details: createBlankableTextSchema(MAX_DETAILS_LENGTH),
  })
  .transform(({category, details}) =>
    details ? `${category}: ${details}` : category,
  );

export function ReportReviewScreen({
  navigation,
  route,
}: ScreenProps<'ReportReview'>) {
  const {t} = useTranslation();
  const {reportReview} = useModerationActions();
  const {showToast} = useToast();
  const form = useForm({
    schema: reportFormSchema,
    initialValues: {category: '', details: ''},
    async onSubmit(reason) {
      await reportReview(route.params.reviewId, reason);
      showToast({message: t('moderation.report.sent')});
      navigation.goBack();
    },
  });
  const categoryOptions = CATEGORIES.map(category => {
    const label = t(`moderation.report.categories.${category}`);
    return {label, value: label};
  });

  return (
    <SheetFrame
      title={t('moderation.report.title')}
      onClose={() => navigation.goBack()}
      footer={
        <>
          <ErrorText message={form.submitError} />
          <Button
            variant="primary"
            label={t('moderation.report.send')}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }>
      <Field
        label={t('moderation.report.question')}
        error={form.getError('category')}>
        <RadioGroup
          label={t('moderation.report.question')}
          options={categoryOptions}
          value={form.values.category}
          onChange={category => form.setValue('category', category)}
        />
      </Field>
      <TextField
        label={t('moderation.report.details')}
        hint={t('moderation.report.anonymous')}
        multiline
        {...form.getTextFieldProps('details')}
      />
      <DiscardChangesGuard
        form={{...form, isDirty: form.values.details !== ''}}
      />
    </SheetFrame>
  );
}
