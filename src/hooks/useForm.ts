import {getIssueMessage} from '@bambalina/core/validation/issueMessage';
import {
  getIn,
  setIn,
  useFormik,
  type FormikErrors,
  type FormikValues,
} from 'formik';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {RefusalError} from '../services/apiErrors';
import {useDescribeError} from './useDescribeError';
import {useServices} from './useServices';

interface FormOptions<Values, Output> {
  /** Built from the schemas in core, which the server validates with too. */
  schema: z.ZodType<Output, Values>;
  initialValues: NoInfer<Values>;
  onSubmit: (output: Output) => Promise<unknown>;
  /** Maps a refusal's code to the field that shows its message. */
  fieldsByErrorCode?: Record<string, string>;
}

/** Formik with zod validation. A failed submit keeps the values and shows why. */
export function useForm<Values extends FormikValues, Output>({
  schema,
  initialValues,
  onSubmit,
  fieldsByErrorCode = {},
}: FormOptions<Values, Output>) {
  const {language} = useServices();
  const {t} = useTranslation();
  const describeError = useDescribeError();
  const [submitError, setSubmitError] = useState<string>();
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function validateValues(values: Values): FormikErrors<Values> {
    let errors: FormikErrors<Values> = {};
    for (const issue of schema.safeParse(values).error?.issues ?? []) {
      errors = setIn(
        errors,
        issue.path.join('.'),
        getIssueMessage(issue, language) ?? t('common.invalidValue'),
      );
    }
    return errors;
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: validateValues,
    validateOnBlur: false,
    // Validating renders the form a second time, and no error shows before a submit.
    validateOnChange: hasSubmitted,
    async onSubmit(values, {setFieldError}) {
      setSubmitError(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        const field =
          error instanceof RefusalError
            ? fieldsByErrorCode[error.code]
            : undefined;
        if (field) {
          setFieldError(field, describeError(error));
        } else {
          setSubmitError(describeError(error));
        }
      }
    },
  });

  /** Errors show from the first submit on. `path` may be nested: `credits.0.name`. */
  function getError(path: string): string | undefined {
    const error: unknown = getIn(formik.errors, path);
    return hasSubmitted && typeof error === 'string' ? error : undefined;
  }

  const {setFieldValue} = formik;
  const setValue = useCallback(
    (path: string, value: unknown) => void setFieldValue(path, value),
    [setFieldValue],
  );

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    hasFieldErrors: hasSubmitted && !formik.isValid,
    submitError,
    getError,
    setValue,
    getTextFieldProps: (path: string) => ({
      value: String(getIn(formik.values, path) ?? ''),
      onChangeText: (text: string) => setValue(path, text),
      error: getError(path),
    }),
    submit() {
      if (!formik.isSubmitting) {
        setHasSubmitted(true);
        void formik.submitForm();
      }
    },
  };
}

export type Form<Values extends FormikValues> = ReturnType<
  typeof useForm<Values, unknown>
>;
