import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {SectionHeader} from '../../components/SectionHeader';
import {TextField} from '../../components/TextField';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import type {ProductionFormState} from './useProductionForm';

export function CreditsField({form}: {form: ProductionFormState}) {
  const {t} = useTranslation();
  const {credits} = form.values;

  function addCredit() {
    // A cast list repeats one role.
    const role = credits[credits.length - 1]?.role ?? '';
    form.setValue('credits', [...credits, {role, name: ''}]);
  }

  return (
    <View style={styles.list}>
      <SectionHeader title={t('editor.fields.credits')} />
      {credits.map((_credit, index) => (
        <CreditCard key={index} form={form} index={index} />
      ))}
      <Button icon="plus" label={t('editor.credits.add')} onPress={addCredit} />
    </View>
  );
}

function CreditCard({form, index}: {form: ProductionFormState; index: number}) {
  const {t} = useTranslation();
  const {credits} = form.values;
  const position = index + 1;
  const otherCredits = credits.filter(
    (_credit, otherIndex) => otherIndex !== index,
  );

  function moveCredit(newIndex: number) {
    form.setValue('credits', [
      ...otherCredits.slice(0, newIndex),
      credits[index],
      ...otherCredits.slice(newIndex),
    ]);
  }

  return (
    <View style={[layout.card, layout.row, styles.card]}>
      <View style={[layout.fill, styles.list]}>
        <TextField
          label={t('editor.credits.role', {position})}
          {...form.getTextFieldProps(`credits.${index}.role`)}
        />
        <TextField
          label={t('editor.credits.name', {position})}
          autoCapitalize="words"
          autoCorrect={false}
          {...form.getTextFieldProps(`credits.${index}.name`)}
        />
      </View>
      <View>
        <IconButton
          variant="plain"
          icon="arrow-up"
          label={t('editor.credits.moveUp', {position})}
          disabled={index === 0}
          onPress={() => moveCredit(index - 1)}
        />
        <IconButton
          variant="plain"
          icon="arrow-down"
          label={t('editor.credits.moveDown', {position})}
          disabled={position === credits.length}
          onPress={() => moveCredit(index + 1)}
        />
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          color="danger"
          label={t('editor.credits.remove', {position})}
          onPress={() => form.setValue('credits', otherCredits)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  card: {gap: spacing.xs, padding: 12, paddingRight: spacing.xs},
});
