import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {StackHeader} from '../../components/StackHeader';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../styles/theme';
import {CaseList} from './CaseList';
import {SuspendedUserList} from './SuspendedUserList';

const SEGMENTS = ['open', 'decided', 'suspended'] as const;

export function EditorReportsScreen() {
  const {t} = useTranslation();
  const {columnPadding} = useLayout();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('open');
  return (
    <Screen header={<StackHeader title={t('moderation.queue.title')} />}>
      <View
        style={{paddingHorizontal: columnPadding, paddingBottom: spacing.sm}}>
        <SegmentedControl
          label={t('moderation.queue.title')}
          options={SEGMENTS.map(value => ({
            value,
            label: t(`moderation.queue.segments.${value}`),
          }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'suspended' ? (
        <SuspendedUserList />
      ) : (
        <CaseList key={segment} status={segment} />
      )}
    </Screen>
  );
}
