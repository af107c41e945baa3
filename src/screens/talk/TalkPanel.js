import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {moderateScale} from 'react-native-size-matters';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {useTheme} from '../../context/ThemeContext';
import {radii, spacing, tones} from '../../theme';
import TalkButton from './TalkButton';
import useTalk from './useTalk';

const MAX_ICON_SIZE = moderateScale(96);
const ICON_SHARE_OF_HEIGHT = 0.26;
const LONG_HEADLINE_LENGTH = 12;

/** The talk key and the state in one: colour, icon and word together. */
const TalkPanel = () => {
  const talk = useTalk();
  const [height, setHeight] = useState(Infinity);
  const {colors, isCompact} = useTheme();
  const {foreground, background} = tones[talk.tone];
  const isFilled = talk.tone === 'primary' || talk.tone === 'transmitting';
  const colorStyle = {
    backgroundColor: colors[background],
    borderColor: colors[isFilled ? background : foreground],
  };
  const headline =
    talk.status === 'receiving' ? talk.speakerNames.join(', ') : talk.headline;
  return (
    <TalkButton
      testID="talk-panel"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.panel, colorStyle]}>
      <Icon
        name={talk.icon}
        size={Math.min(MAX_ICON_SIZE, height * ICON_SHARE_OF_HEIGHT)}
        color={foreground}
      />
      <AppText
        variant={headline.length > LONG_HEADLINE_LENGTH ? 'title' : 'display'}
        color={foreground}
        align="center"
        numberOfLines={2}>
        {headline}
      </AppText>
      <AppText
        variant="cardTitle"
        color={isFilled ? foreground : 'text'}
        align="center"
        maxScale={isCompact ? 1 : 1.2}>
        {talk.hint}
      </AppText>
    </TalkButton>
  );
};

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.panel,
    borderWidth: 2,
  },
});

export default TalkPanel;
