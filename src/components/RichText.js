import {useMemo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import useOpenUrl from '../hooks/useOpenUrl';
import {fonts} from '../theme';
import parseRichText from '../utils/parseRichText';
import AppText from './AppText';

/** Shows a server's HTML as text with links. It loads nothing. */
const RichText = ({html, ...textProps}) => {
  const {colors} = useTheme();
  const openUrl = useOpenUrl();
  const spans = useMemo(() => parseRichText(html), [html]);
  return (
    <AppText {...textProps}>
      {spans.map(({text, isBold, url}, index) => (
        <Text
          key={index}
          role={url ? 'link' : undefined}
          onPress={url ? () => openUrl(url) : undefined}
          style={[
            isBold && styles.bold,
            url && [styles.link, {color: colors.accent}],
          ]}>
          {text}
        </Text>
      ))}
    </AppText>
  );
};

const styles = StyleSheet.create({
  bold: {fontFamily: fonts.semiBold},
  link: {textDecorationLine: 'underline'},
});

export default RichText;
