import type {Card} from '@bambalina/core/catalogue/production';
import type {PreviewRow} from '@bambalina/core/history/preview';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ProductionSummary} from '../../components/ProductionRow';
import {ScoreBadge} from '../../components/ScoreBadge';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {layout} from '../../styles/layout';
import {sizes, spacing} from '../../styles/theme';
import {SourceRow} from './SourceRow';

interface RowProps {
  row: PreviewRow;
  onPress: () => void;
}

export function MatchedRow({
  row: {status, seenOn, score},
  production,
  onPress,
}: RowProps & {production: Card}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const hasEntry = status === 'alreadyLogged' || status === 'newVisit';
  return (
    <RowCard onPress={status === 'alreadyLogged' ? undefined : onPress}>
      <ProductionSummary production={production}>
        <AppText variant="caption" color="muted">
          {seenOn ? formatDate(seenOn, 'medium') : t('historyImport.undated')}
        </AppText>
        {hasEntry && (
          <AppText variant="caption" color="success">
            {t(`historyImport.statuses.${status}`)}
          </AppText>
        )}
      </ProductionSummary>
      {!hasEntry && <ScoreBadge score={score} />}
    </RowCard>
  );
}

export function UnmatchedRow({
  row,
  isSkipped,
  onPress,
}: RowProps & {isSkipped: boolean}) {
  const {t} = useTranslation();
  const candidateCount = row.candidateIds.length;
  return (
    <RowCard onPress={candidateCount > 0 ? onPress : undefined}>
      <View style={[layout.fill, styles.texts]}>
        <SourceRow row={row} />
        <AppText
          variant="caption"
          color={candidateCount > 0 ? 'warning' : 'danger'}>
          {t(`historyImport.statuses.${isSkipped ? 'skipped' : row.status}`, {
            ...row.cells,
            candidateCount,
          })}
        </AppText>
      </View>
      {candidateCount > 0 && <Icon name="chevron-right" color="muted" />}
    </RowCard>
  );
}

interface RowCardProps {
  onPress: (() => void) | undefined;
  children: ReactNode;
}

function RowCard({onPress, children}: RowCardProps) {
  const {t} = useTranslation();
  const style = [layout.listCard, layout.row, styles.card];
  return onPress ? (
    <Touchable
      accessibilityHint={t('historyImport.chooseVersion')}
      onPress={onPress}
      style={style}>
      {children}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: sizes.cardGap, paddingVertical: spacing.sm},
  texts: {padding: spacing.xs},
});
