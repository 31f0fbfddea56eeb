import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/ErrorText';
import type {
  CatalogueImport,
  ImportRequest,
} from '../../hooks/useCatalogueFile';
import {useDescribeError} from '../../hooks/useDescribeError';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../styles/theme';

interface ImportActionsProps {
  request: ImportRequest;
  catalogueImport: CatalogueImport;
}

export function ImportActions(props: ImportActionsProps) {
  const {columnPadding, bottomPadding} = useLayout();
  const describeError = useDescribeError();
  const {commit} = props.catalogueImport;
  return (
    <View
      style={[
        styles.actions,
        {paddingHorizontal: columnPadding, paddingBottom: bottomPadding},
      ]}>
      {commit.isError && <ErrorText message={describeError(commit.error)} />}
      <NextStepButton {...props} />
    </View>
  );
}

function NextStepButton({request, catalogueImport}: ImportActionsProps) {
  const {t} = useTranslation();
  const {preview, commit, pickFile, closeFile} = catalogueImport;
  const changeCount = preview.data?.changeCount ?? 0;
  if (commit.isSuccess) {
    return <Button label={t('catalogueFile.done')} onPress={closeFile} />;
  }
  if (changeCount === 0) {
    return (
      <Button
        icon="file-upload-outline"
        label={t('catalogueFile.pickAnotherFile')}
        onPress={pickFile}
      />
    );
  }
  return (
    <Button
      variant="primary"
      label={t('catalogueFile.import', {count: changeCount})}
      isBusy={commit.isPending}
      onPress={() => commit.mutate(request)}
    />
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.sm, paddingTop: spacing.sm},
});
