import {View} from 'react-native';
import {useSheet} from '../context/SheetContext';
import ListRow from './ListRow';

/** The rows of a menu sheet, which closes on a press. Each action is `{icon, label, color, opensScreen, onPress}`. */
const ActionList = ({actions}) => {
  const {hideSheet} = useSheet();
  return (
    <View>
      {actions.map(({icon, label, color, opensScreen, onPress}) => (
        <ListRow
          key={label}
          icon={icon}
          title={label}
          color={color}
          right={opensScreen ? undefined : null}
          onPress={() => {
            hideSheet();
            onPress();
          }}
        />
      ))}
    </View>
  );
};

export default ActionList;
