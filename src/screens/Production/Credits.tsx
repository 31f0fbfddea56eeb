import type {Credit} from '@bambalina/core/catalogue/production';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Section} from '../../components/Section';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {ExpandButton} from './ExpandButton';

const COLLAPSED_CREDIT_COUNT = 10;

function groupNamesByRole(credits: Credit[]): [string, string[]][] {
  const namesByRole = new Map<string, string[]>();
  for (const {role, name} of credits) {
    namesByRole.set(role, [...(namesByRole.get(role) ?? []), name]);
  }
  return [...namesByRole];
}

export function Credits({credits}: {credits: Credit[]}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasLargeText = useHasLargeText();
  if (credits.length === 0) {
    return null;
  }
  const visibleCredits = isExpanded
    ? credits
    : credits.slice(0, COLLAPSED_CREDIT_COUNT);
  return (
    <Section title={t('production.credits')}>
      <View style={[layout.card, styles.card]}>
        {groupNamesByRole(visibleCredits).map(([role, names]) => (
          <View key={role} accessible style={!hasLargeText && styles.row}>
            <AppText
              variant="label"
              color="muted"
              style={!hasLargeText && layout.fill}>
              {role}
            </AppText>
            <AppText variant="label" style={!hasLargeText && styles.names}>
              {names.join(', ')}
            </AppText>
          </View>
        ))}
        {credits.length > COLLAPSED_CREDIT_COUNT && (
          <ExpandButton
            label={t('production.showAllCredits')}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12},
  row: {flexDirection: 'row', gap: spacing.sm},
  names: {flex: 2},
});
