import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type LayoutRectangle} from 'react-native';
import {colors, radii} from '../../styles/theme';
import {CARD_SIZE, toPoints} from './cardGeometry';

interface ScaledCardFrameProps {
  label: string;
  children: ReactNode;
}

/** Fits a card to the free space with a transform, which leaves its layout as captured. */
export function ScaledCardFrame({label, children}: ScaledCardFrameProps) {
  const [space, setSpace] = useState<LayoutRectangle>();
  const width = toPoints(CARD_SIZE.width);
  const height = toPoints(CARD_SIZE.height);
  const scale = space
    ? Math.min(space.width / width, space.height / height)
    : 1;
  return (
    <View
      style={styles.space}
      onLayout={event => setSpace(event.nativeEvent.layout)}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[
          styles.frame,
          !space && styles.unmeasured,
          {width: width * scale, height: height * scale},
        ]}>
        <View aria-hidden style={{width, height, transform: [{scale}]}}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: {
    flex: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.glassRaised,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  unmeasured: {opacity: 0},
});
