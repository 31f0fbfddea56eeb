import type {ModerationCase} from '@bambalina/core/moderation/report';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ProductionSummary} from '../../components/ProductionRow';
import {layout} from '../../styles/layout';
import {AuthorRow} from './AuthorRow';
import {CaseEvidence} from './CaseEvidence';
import {DecisionButtons} from './DecisionButtons';

export function CaseCard({moderationCase}: {moderationCase: ModerationCase}) {
  const {id, status, hidden, author, authorSuspended, production} =
    moderationCase;
  const {t} = useTranslation();
  const visibility = hidden ? 'hidden' : 'visible';
  const stateColor = hidden ? 'warning' : 'secondary';
  return (
    <View role="article" style={[layout.card, layout.stack]}>
      <View style={layout.row}>
        <Icon
          name={hidden ? 'eye-off-outline' : 'flag-outline'}
          size={18}
          color={stateColor}
        />
        <AppText variant="label" color={stateColor} bold style={layout.fill}>
          {t(`moderation.queue.state.${status}.${visibility}`)}
        </AppText>
      </View>
      <View style={layout.row}>
        <ProductionSummary production={production} />
      </View>
      <AuthorRow key={author.id} user={author} isSuspended={authorSuspended} />
      <CaseEvidence moderationCase={moderationCase} />
      <DecisionButtons key={id} moderationCase={moderationCase} />
    </View>
  );
}
