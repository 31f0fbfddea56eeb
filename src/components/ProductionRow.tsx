import type {Card} from '@bambalina/core/catalogue/production';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../navigation/routes';
import {layout} from '../styles/layout';
import {AppText} from './AppText';
import {Poster} from './poster/Poster';
import {Touchable, type TouchableProps} from './Touchable';
import {VersionAndVenue} from './VersionAndVenue';

const THUMBNAIL_WIDTH = 44;

interface ProductionSummaryProps {
  production: Card;
  /** Extra lines under the version and venue. */
  children?: ReactNode;
}

/** Thumbnail, title, version and venue: enough to tell two productions apart. */
export function ProductionSummary({
  production,
  children,
}: ProductionSummaryProps) {
  return (
    <View style={[layout.row, styles.summary]}>
      <Poster production={production} width={THUMBNAIL_WIDTH} />
      <View style={layout.fill}>
        <AppText variant="heading" numberOfLines={2}>
          {production.title}
        </AppText>
        <VersionAndVenue production={production} />
        {children}
      </View>
    </View>
  );
}

interface ProductionRowProps
  extends ProductionSummaryProps, Omit<TouchableProps, 'children'> {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Opens the production, unless `onPress` says otherwise. */
export function ProductionRow({
  production,
  leading,
  trailing,
  children,
  style,
  ...touchableProps
}: ProductionRowProps) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.push('Production', {productionId: production.id})
      }
      {...touchableProps}
      style={[layout.card, layout.row, styles.row, style]}>
      {leading}
      <ProductionSummary production={production}>{children}</ProductionSummary>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {flex: 1, gap: 12},
  row: {paddingHorizontal: 12, paddingVertical: 10},
});
