import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from '../../contexts/TranslationContext';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';

interface FilterMenuChipProps {
  title: string;
  label: string;
  /** True unless the filter has its default value. */
  isActive: boolean;
  renderDialog(closeDialog: () => void): ReactNode;
}

/** A chip that shows a filter's value and opens its options. */
export const FilterMenuChip = ({
  title,
  label,
  isActive,
  renderDialog,
}: FilterMenuChipProps) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const handlePress = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <>
      <Chip
        label={label}
        aria-label={t('feed.filters.selection', {
          filter: title,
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
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
};
