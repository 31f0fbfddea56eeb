import {ActivityIndicator} from 'react-native';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {textColors, type TextColor} from '../../styles/theme';

interface ActionRowProps {
  icon: IconName;
  label: string;
  color?: TextColor;
  isBusy?: boolean;
  onPress: () => void;
}

/** A row that acts instead of opening a screen, so it has no chevron. */
export function ActionRow({isBusy = false, ...rowProps}: ActionRowProps) {
  return (
    <ListRow
      {...rowProps}
      aria-busy={isBusy}
      disabled={isBusy}
      accessory={
        isBusy && <ActivityIndicator aria-hidden color={textColors.primary} />
      }
    />
  );
}
