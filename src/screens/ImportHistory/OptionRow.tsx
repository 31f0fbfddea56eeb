import {useState} from 'react';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {OptionSheet, type OptionSheetProps} from '../../components/OptionSheet';

type OptionRowProps<Value> = Omit<OptionSheetProps<Value>, 'onClose'> & {
  icon: IconName;
};

export function OptionRow<Value>({icon, ...sheetProps}: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const {title, options, value} = sheetProps;
  return (
    <>
      <ListRow
        icon={icon}
        label={title}
        description={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
