import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { OptionDialog } from '../common/OptionDialog';
import type { Option } from '../common/SegmentedControl';

interface FilterMenuChipProps<Value> {
  title: string;
  label: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  /** The chip is highlighted while another value is selected. */
  defaultValue: Value;
  onSelect(value: Value): void;
}

/** A chip that shows a filter's value and opens its options. */
export const FilterMenuChip = <Value,>({
  label,
  defaultValue,
  ...dialogProps
}: FilterMenuChipProps<Value>) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isActive = dialogProps.selectedValue !== defaultValue;

  const handlePress = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <>
      <Chip
        label={label}
        aria-label={t('feed.filters.selection', {
          filter: dialogProps.title,
          value: label,
        })}
        variant={isActive ? 'selected' : 'outlined'}
        trailing={
          <Icon
            name="chevron-down"
            size={16}
            color={isActive ? 'onAccent' : 'text'}
          />
        }
        onPress={handlePress}
      />
      {isOpen && (
        <OptionDialog {...dialogProps} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
};
