import type {ModerationCase, Report} from '@bambalina/core/moderation/report';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import {layout} from '../../styles/layout';
import {colors, radii, spacing} from '../../styles/theme';

/** Each version of the text that was reported, with its reasons, then the current one. */
export function CaseEvidence({
  moderationCase: {reports, currentText},
}: {
  moderationCase: ModerationCase;
}) {
  const {t} = useTranslation();
  const reportedTexts = [
    ...new Set(reports.map(({reportedText}) => reportedText)),
  ];
  return (
    <>
      {reportedTexts.map(text => (
        <View key={text} style={styles.version}>
          <Quotation label={t('moderation.queue.reportedText')} text={text} />
          {reports
            .filter(({reportedText}) => reportedText === text)
            .map(report => (
              <ReasonRow key={report.id} report={report} />
            ))}
        </View>
      ))}
      {currentText === null && (
        <AppText variant="caption" color="secondary">
          {t('moderation.queue.textDeleted')}
        </AppText>
      )}
      {currentText !== null && !reportedTexts.includes(currentText) && (
        <Quotation
          label={t('moderation.queue.currentText')}
          text={currentText}
        />
      )}
    </>
  );
}

function Quotation({label, text}: {label: string; text: string}) {
  return (
    <View style={styles.quotation}>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

function ReasonRow({report}: {report: Report}) {
  const {formatRelativeTime} = useFormatter();
  const now = useNow();
  return (
    <View style={layout.row}>
      <Icon name="flag" size={16} color="danger" />
      <View style={layout.fill}>
        <AppText variant="label">{report.reason}</AppText>
        <AppText variant="caption" color="muted">
          {formatRelativeTime(report.createdAt, now)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  version: {gap: spacing.sm},
  quotation: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.scrim,
  },
});
