import {View, type ViewStyle} from 'react-native';
import type {
  BlurViewProps,
  DateTimePickerProps,
  RemoteImageProps,
} from '../../../src/device/Device';
import {fonts, radii, spacing} from '../../../src/styles/theme';

export function BlurView({style, amount}: BlurViewProps) {
  const blurStyle = {
    backdropFilter: `blur(${amount}px)`,
    pointerEvents: 'none',
  } as ViewStyle;
  return <View style={[style, blurStyle]} />;
}

const IMAGE_STYLE = {
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  borderRadius: 'inherit',
} as const;

/** Like the phone's image view, and unlike `Image`, it loads without a render. */
export function RemoteImage({uri, style, ...handlers}: RemoteImageProps) {
  return (
    <View style={style}>
      <img
        src={uri}
        alt=""
        decoding="async"
        draggable={false}
        style={IMAGE_STYLE}
        {...handlers}
      />
    </View>
  );
}

export function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps) {
  return (
    <input
      type={mode}
      autoFocus
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={mode === 'date' ? (minimumDate ?? '1000-01-01') : undefined}
      max={mode === 'date' ? (maximumDate ?? '9999-12-31') : undefined}
      onChange={({target}) =>
        target.value && target.validity.valid && onChange(target.value)
      }
      style={{
        height: 48,
        padding: `0 ${spacing.md}px`,
        border: 0,
        borderRadius: radii.field,
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}
