import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DraftForm} from '../../hooks/useDraftForm';
import {layout} from '../../styles/layout';
import {colors, radii} from '../../styles/theme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {ErrorText} from '../ErrorText';
import {SheetFrame, type SheetFrameProps} from '../SheetFrame';

export function DraftFormSheet({
  form,
  children,
  ...frameProps
}: Omit<SheetFrameProps, 'footer'> & {form: DraftForm}) {
  const {t} = useTranslation();
  return (
    <SheetFrame
      {...frameProps}
      footer={
        <>
          {form.hasStorageFailed && (
            <ErrorText message={t('common.storageFailed')} />
          )}
          <Button
            variant="primary"
            label={t('common.save')}
            onPress={form.submit}
          />
        </>
      }>
      {form.isRestored && (
        <View style={[layout.row, styles.notice]}>
          <AppText variant="label" color="warning" style={layout.fill}>
            {t('diary.draftRestored')}
          </AppText>
          <Button
            variant="link"
            label={t('diary.discardDraft')}
            onPress={form.discardDraft}
          />
        </View>
      )}
      {children}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingLeft: 12,
    borderRadius: radii.field,
    backgroundColor: colors.glass,
  },
});
