import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {AppText} from '../../components/AppText';
import {Wordmark} from '../../components/Wordmark';
import {colors} from '../../styles/theme';
import {CARD_SAFE_INSET, toPoints} from './cardGeometry';

export function CardFooter({
  linkUrl,
  caption,
}: {
  linkUrl: string;
  caption: string;
}) {
  return (
    <View
      style={[
        styles.footer,
        {bottom: toPoints(CARD_SAFE_INSET), gap: toPoints(32)},
      ]}>
      <View
        style={[
          styles.quietZone,
          {padding: toPoints(16), borderRadius: toPoints(20)},
        ]}>
        {/* The lowest error correction level gives the largest modules. */}
        <QRCode value={linkUrl} size={toPoints(148)} ecl="L" />
      </View>
      <View style={{gap: toPoints(8)}}>
        <Wordmark fontSize={toPoints(52)} />
        <AppText
          color="secondary"
          allowFontScaling={false}
          style={{
            maxWidth: toPoints(400),
            fontSize: toPoints(28),
            lineHeight: toPoints(36),
          }}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  quietZone: {backgroundColor: colors.selected},
});
