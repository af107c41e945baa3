import {View} from 'react-native';
import ListRow from '../../components/ListRow';
import SheetHeader from '../../components/SheetHeader';
import {useSheet} from '../../context/SheetContext';

/** Each of `actions` is `{icon, label, color, onPress}`. */
const ProxyActionsSheet = ({title, summary, actions}) => {
  const {hideSheet} = useSheet();
  return (
    <>
      <SheetHeader title={title} message={summary} />
      <View>
        {actions.map(({icon, label, color, onPress}) => (
          <ListRow
            key={label}
            icon={icon}
            title={label}
            color={color}
            right={null}
            onPress={() => {
              hideSheet();
              onPress();
            }}
          />
        ))}
      </View>
    </>
  );
};

export default ProxyActionsSheet;
