import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
}

export const RadioRow = ({ isSelected, ...rowProps }: RadioRowProps) => (
  <ListRow
    {...rowProps}
    role="radio"
    aria-checked={isSelected}
    trailing={
      isSelected ? (
        <Icon name="radiobox-marked" color="accent" size={24} />
      ) : (
        <Icon name="radiobox-blank" size={24} />
      )
    }
  />
);
