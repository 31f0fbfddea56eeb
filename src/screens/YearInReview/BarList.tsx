import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ProportionBar} from '../../components/ProportionBar';
import {Section} from '../../components/Section';
import {Touchable} from '../../components/Touchable';
import {layout} from '../../styles/layout';
import {sizes, spacing} from '../../styles/theme';

interface Bar {
  name: string;
  visitCount: number;
  onPress?: () => void;
}

interface BarListProps {
  title: string;
  color: string;
  bars: Bar[];
}

export function BarList({title, color, bars}: BarListProps) {
  if (bars.length === 0) {
    return null;
  }
  const maxCount = Math.max(...bars.map(({visitCount}) => visitCount));
  return (
    <Section title={title}>
      <View style={[layout.card, styles.list]}>
        {bars.map((bar, index) => (
          <BarRow
            key={index}
            {...bar}
            color={color}
            fraction={bar.visitCount / maxCount}
          />
        ))}
      </View>
    </Section>
  );
}

function BarRow({
  name,
  visitCount,
  onPress,
  color,
  fraction,
}: Bar & {color: string; fraction: number}) {
  const {t} = useTranslation();
  const label = t('year.visitCount', {name, count: visitCount});
  const content = (
    <>
      <View style={layout.row}>
        <AppText style={layout.fill}>{name}</AppText>
        <AppText bold>{visitCount}</AppText>
        {onPress && <Icon name="chevron-right" size={18} color="muted" />}
      </View>
      <ProportionBar fraction={fraction} color={color} />
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {paddingTop: spacing.sm, paddingBottom: 12},
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
