import {useTheme} from '../context/ThemeContext';

const ZERO_WIDTH_SPACE = '\u200b';

/**
 * Text for use inside an AppText. Large text makes an address wider than a phone,
 * so it may then wrap after a dot or colon instead of inside a label or the port.
 */
const WrappingAddress = ({text}) => {
  const {isLargeText} = useTheme();
  return isLargeText ? text.replace(/[.:]/g, `$&${ZERO_WIDTH_SPACE}`) : text;
};

export default WrappingAddress;
