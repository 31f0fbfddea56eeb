import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Deferred} from '../../components/Deferred';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useLayout} from '../../hooks/useLayout';
import {SegmentLists} from './SegmentLists';
import {SEGMENTS, useSegment} from './useSegment';

export function ListSegments() {
  const {t} = useTranslation();
  const {columnPadding} = useLayout();
  const [segment, setSegment] = useSegment();
  return (
    <>
      <View style={{paddingHorizontal: columnPadding}}>
        <SegmentedControl
          label={t('common.tabs.MyLists')}
          options={SEGMENTS.map(value => ({
            value,
            label: t(`lists.segments.${value}`),
          }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      <Deferred>
        <SegmentLists activeSegment={segment} />
      </Deferred>
    </>
  );
}
