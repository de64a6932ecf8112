import { useState } from 'react';
import type { IconSymbol } from '../../theme/symbols';
import { ListRow } from '../common/ListRow';
import { OptionDialog } from '../common/OptionDialog';
import type { Option } from '../common/SegmentedControl';

interface OptionRowProps<Value> {
  title: string;
  /** Shown in the dialog. */
  message?: string;
  symbol: IconSymbol;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A row that shows the selected option and opens a dialog to change it. */
export const OptionRow = <Value extends string | number>({
  symbol,
  ...dialogProps
}: OptionRowProps<Value>) => {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { title, options, selectedValue } = dialogProps;
  return (
    <>
      <ListRow
        title={title}
        subtitle={options.find(({ value }) => value === selectedValue)?.label}
        symbol={symbol}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <OptionDialog
          {...dialogProps}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
};
