import {
  creditsSchema,
  runtimeSchema,
  synopsisSchema,
  ticketUrlSchema,
  titleSchema,
  versionLabelSchema,
} from '@bambalina/core/catalogue/fields';
import type {ProductionRecord} from '@bambalina/core/editor/records';
import {
  createOptionalNumberSchema,
  createOptionalTextSchema,
  requiredChoiceSchema,
} from '@bambalina/core/validation/formFields';
import {localDateSchema} from '@bambalina/core/validation/scalars';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useForm, type Form} from '../../hooks/useForm';
import {useLeaveSavedForm} from '../../hooks/editor/useLeaveSavedForm';
import {useToast} from '../../hooks/useToast';
import {useUpdateProduction} from '../../hooks/editor/useUpdateProduction';
import {useWriteCatalogue} from '../../hooks/editor/useWriteCatalogue';
import {useAppNavigation} from '../../navigation/routes';

const productionFormSchema = z.object({
  workId: requiredChoiceSchema,
  venueId: requiredChoiceSchema,
  title: createOptionalTextSchema(titleSchema),
  versionLabel: createOptionalTextSchema(versionLabelSchema),
  openingDate: requiredChoiceSchema,
  closingDate: createOptionalTextSchema(localDateSchema),
  synopsis: createOptionalTextSchema(synopsisSchema),
  runtimeMin: createOptionalNumberSchema(runtimeSchema),
  ticketUrl: createOptionalTextSchema(ticketUrlSchema),
  posterUrl: z.string().nullable(),
  credits: creditsSchema,
});

export type ProductionFormState = Form<z.input<typeof productionFormSchema>>;

export interface ProductionFormOptions {
  production: ProductionRecord | undefined;
  /** The picked work and venue are route params, because another screen can set them. */
  workId: string | undefined;
  venueId: string | undefined;
}

export function useProductionForm({
  production,
  workId,
  venueId,
}: ProductionFormOptions) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const navigation = useAppNavigation();
  const leaveSavedForm = useLeaveSavedForm();
  const writeCatalogue = useWriteCatalogue();
  const {updateProduction, confirmation} = useUpdateProduction();
  const [original] = useState(production);
  const form = useForm({
    schema: productionFormSchema,
    initialValues: {
      workId: original?.workId ?? workId ?? '',
      venueId: original?.venueId ?? venueId ?? '',
      title: original?.title ?? '',
      versionLabel: original?.versionLabel ?? '',
      openingDate: original?.openingDate ?? '',
      closingDate: original?.closingDate ?? '',
      synopsis: original?.synopsis ?? '',
      runtimeMin: String(original?.runtimeMin ?? ''),
      ticketUrl: original?.ticketUrl ?? '',
      posterUrl: original?.posterUrl ?? null,
      credits: original?.credits ?? [],
    },
    fieldsByErrorCode: {
      closes_before_opening: 'closingDate',
      unknown_work: 'workId',
      unknown_venue: 'venueId',
    },
    async onSubmit(fields) {
      if (!original) {
        const {id} = await writeCatalogue('createProduction', {body: fields});
        showToast({message: t('editor.saved')});
        if (navigation.isFocused()) {
          navigation.replace('EditorPerformances', {productionId: id});
        }
      } else if (await updateProduction(original, fields)) {
        leaveSavedForm();
      }
    },
  });

  useEffect(() => {
    if (workId && workId !== form.values.workId) {
      form.setValue('workId', workId);
    }
    if (venueId && venueId !== form.values.venueId) {
      form.setValue('venueId', venueId);
    }
  }, [form, workId, venueId]);

  return {form, confirmation};
}
