import {workFieldsSchema} from '@bambalina/core/editor/fields';
import type {WorkRecord} from '@bambalina/core/editor/records';
import {useState} from 'react';
import {useForm} from '../../hooks/useForm';
import {useSaveEdit} from '../../hooks/editor/useSaveEdit';
import {useServices} from '../../hooks/useServices';
import {useWriteCatalogue} from '../../hooks/editor/useWriteCatalogue';

const workFormSchema = workFieldsSchema.required();

export interface WorkFormOptions {
  work: WorkRecord | undefined;
  initialTitle?: string;
  onSaved: (workId: string) => void;
}

export function useWorkForm({
  work,
  initialTitle = '',
  onSaved,
}: WorkFormOptions) {
  const {api} = useServices();
  const writeCatalogue = useWriteCatalogue();
  const {saveEdit, confirmation} = useSaveEdit();
  const [original] = useState(work);
  const form = useForm({
    schema: workFormSchema,
    initialValues: {
      title: original?.title ?? initialTitle,
      genres: original?.genres ?? [],
    },
    async onSubmit(fields) {
      if (!original) {
        onSaved((await writeCatalogue('createWork', {body: fields})).id);
        return;
      }
      const params = {id: original.id};
      const isSaved = await saveEdit({
        original,
        fields,
        fetchLatest: () => api.call('getWorkRecord', {params}),
        sendEdit: body => writeCatalogue('updateWork', {params, body}),
      });
      if (isSaved) {
        onSaved(original.id);
      }
    },
  });
  return {form, confirmation};
}
