import type {FormikValues} from 'formik';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {Form} from '../../hooks/useForm';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useLayout} from '../../hooks/useLayout';
import {useAppNavigation} from '../../navigation/routes';
import {colors, radii, spacing} from '../../styles/theme';
import {Button} from '../Button';
import {ConfirmSheet, type ConfirmSheetProps} from '../ConfirmSheet';
import {DiscardChangesGuard} from '../DiscardChangesGuard';
import {ErrorText} from '../ErrorText';
import {GradientFill} from '../GradientFill';
import {ScrollContent} from '../ScrollContent';
import {DeleteButton, type Deletion} from './DeleteButton';

const FOOTER_FADE = [
  {offset: 0, color: colors.background, opacity: 0},
  {offset: 0.4, color: colors.background},
];

interface FormBodyProps {
  form: Form<FormikValues>;
  confirmation?: ConfirmSheetProps | null;
  deletion?: Deletion;
  isSaveDisabled?: boolean;
  children: ReactNode;
}

/** Scrolling fields under a floating Save, which docks above an open keyboard. */
export function FormBody({
  form,
  confirmation,
  deletion,
  isSaveDisabled,
  children,
}: FormBodyProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {bottomPadding, columnPadding} = useLayout();
  const isDocked = useIsKeyboardVisible();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isDeleted, setIsDeleted] = useState(false);
  const error = form.hasFieldErrors
    ? t('editor.checkFields')
    : form.submitError;

  // In an effect, so that the guard is off by the time the screen is removed.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  function submitForm() {
    Keyboard.dismiss();
    form.submit();
  }

  return (
    <>
      <ScrollContent
        contentContainerStyle={{
          paddingBottom: spacing.md + (isDocked ? 0 : footerHeight),
        }}>
        {children}
        {deletion && (
          <DeleteButton {...deletion} onDeleted={() => setIsDeleted(true)} />
        )}
      </ScrollContent>
      <View
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        style={[
          styles.footer,
          {paddingHorizontal: columnPadding},
          !isDocked && [styles.floating, {paddingBottom: bottomPadding}],
        ]}>
        {!isDocked && <GradientFill direction="vertical" stops={FOOTER_FADE} />}
        {error !== undefined && (
          <View style={styles.error}>
            <ErrorText message={error} />
          </View>
        )}
        <Button
          variant="primary"
          label={t('common.save')}
          isBusy={form.isSubmitting}
          disabled={isSaveDisabled}
          onPress={submitForm}
        />
      </View>
      {confirmation && <ConfirmSheet {...confirmation} />}
      {!isDeleted && <DiscardChangesGuard form={form} />}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  floating: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.lg,
  },
  error: {
    padding: 12,
    borderWidth: 1,
    borderColor: colors.rose,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
});
