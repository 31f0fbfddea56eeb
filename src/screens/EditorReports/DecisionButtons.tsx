import type {Decision, ModerationCase} from '@bambalina/core/moderation/report';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {useModerationActions} from '../../hooks/useModeration';
import {useToast} from '../../hooks/useToast';
import {layout} from '../../styles/layout';

/** An open case offers both decisions, and a decided one offers the opposite. */
export function DecisionButtons({
  moderationCase: {id, status, hidden},
}: {
  moderationCase: ModerationCase;
}) {
  const {t} = useTranslation();
  const {showToast, showError} = useToast();
  const {decideCase} = useModerationActions();
  const mutation = useMutation({
    mutationFn: (decision: Decision) => decideCase(id, decision),
    onSuccess: (_result, decision) =>
      showToast({message: t(`moderation.queue.decided.${decision}`)}),
    onError: showError,
  });

  function getDecisionProps(decision: Decision) {
    return {
      disabled: mutation.isPending,
      isBusy: mutation.isPending && mutation.variables === decision,
      onPress: () => mutation.mutate(decision),
    };
  }

  if (status === 'decided') {
    return (
      <Button
        icon="undo-variant"
        label={t(`moderation.queue.reverse.${hidden ? 'show' : 'hide'}`)}
        {...getDecisionProps(hidden ? 'dismissed' : 'upheld')}
      />
    );
  }
  return (
    <View style={layout.row}>
      <Button
        icon="eye-off-outline"
        label={t('moderation.queue.hide')}
        style={layout.fill}
        {...getDecisionProps('upheld')}
      />
      <Button
        icon="check"
        label={t('moderation.queue.dismiss')}
        style={layout.fill}
        {...getDecisionProps('dismissed')}
      />
    </View>
  );
}
