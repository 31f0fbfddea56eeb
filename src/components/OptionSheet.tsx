import {RadioGroup} from './RadioGroup';
import {Sheet} from './Sheet';

export interface OptionSheetProps<Value> {
  title: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. Choosing closes the sheet. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  function selectOption(selectedValue: Value) {
    onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RadioGroup
        label={title}
        options={options}
        value={value}
        onChange={selectOption}
      />
    </Sheet>
  );
}
