import Icon from './Icon';
import ListRow from './ListRow';

/** One option of a list whose container has the role `radiogroup`. */
const RadioRow = ({isSelected, ...rowProps}) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    color={isSelected ? 'accent' : 'text'}
    isRightCompact
    right={
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'accent' : 'secondaryText'}
      />
    }
    {...rowProps}
  />
);

export default RadioRow;
