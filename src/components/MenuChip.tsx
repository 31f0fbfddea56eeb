import {useState} from 'react';
import {Chip} from './Chip';
import type {IconName} from './Icon';
import {OptionSheet, type OptionSheetProps} from './OptionSheet';

interface MenuChipProps<Value> extends Omit<
  OptionSheetProps<Value>,
  'onClose'
> {
  icon?: IconName;
  /** Shown on the chip in place of the selected option's label. */
  shortLabel?: string;
}

/** A chip that shows a choice and opens its options. The first option is the default. */
export function MenuChip<Value>({
  icon,
  shortLabel,
  ...sheetProps
}: MenuChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const {title, options, value} = sheetProps;
  const selectedIndex = options.findIndex(option => option.value === value);
  const label = options[selectedIndex]?.label ?? title;
  return (
    <>
      <Chip
        kind="menu"
        icon={icon}
        label={shortLabel ?? label}
        aria-label={`${title}: ${label}`}
        isSelected={selectedIndex > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
