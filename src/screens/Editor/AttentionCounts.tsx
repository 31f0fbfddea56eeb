import {
  ATTENTION_REASONS,
  type AttentionReason,
} from '@bambalina/core/editor/records';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

const REASON_ICONS: Record<AttentionReason, IconName> = {
  noPerformances: 'calendar-remove-outline',
  noTicketLink: 'ticket-outline',
  noPoster: 'image-off-outline',
};

export function AttentionCounts({
  counts,
}: {
  counts: Record<AttentionReason, number>;
}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const navigation = useAppNavigation();
  return (
    <View style={[layout.card, styles.group]}>
      {ATTENTION_REASONS.map(reason => (
        <ListRow
          key={reason}
          icon={REASON_ICONS[reason]}
          label={t(`editor.attention.${reason}`)}
          accessory={
            <View style={layout.row}>
              <AppText
                variant="heading"
                color={counts[reason] > 0 ? 'warning' : 'success'}>
                {formatNumber(counts[reason])}
              </AppText>
              <Icon name="chevron-right" color="muted" />
            </View>
          }
          onPress={() =>
            navigation.navigate('EditorProductions', {attention: reason})
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({group: {paddingVertical: spacing.xs}});
