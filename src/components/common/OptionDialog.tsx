import { useTranslation } from '../../contexts/TranslationContext';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { FilledButton } from './FilledButton';
import { RadioRow } from './RadioRow';
import { RowGroup } from './RowGroup';
import type { Option } from './SegmentedControl';

interface OptionDialogProps<Value> {
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
  /** Also called after a selection. */
  onDismiss(): void;
}

export const OptionDialog = <Value,>({
  title,
  message,
  options,
  selectedValue,
  onSelect,
  onDismiss,
}: OptionDialogProps<Value>) => {
  const { t } = useTranslation();
  const handleSelect = (value: Value) => {
    onSelect(value);
    onDismiss();
  };
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      buttons={
        <FilledButton
          label={t('common.cancel')}
          variant="neutral"
          onPress={onDismiss}
        />
      }
    >
      {message !== undefined && (
        <AppText variant="secondary" color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
      <RowGroup>
        {options.map(({ value, label }) => (
          <RadioRow
            key={label}
            title={label}
            isSelected={value === selectedValue}
            onPress={() => handleSelect(value)}
          />
        ))}
      </RowGroup>
    </Dialog>
  );
};
