import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {avatarColors, radii} from '../theme';
import AppText from './AppText';
import SpeakingRing from './SpeakingRing';

function getAvatarColor(characters) {
  const hash = characters.reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 9973,
    0,
  );
  return avatarColors[hash % avatarColors.length];
}

const Avatar = ({name, size = 40, isSpeaking = false}) => {
  const characters = Array.from(name.trim());
  const circleStyle = {
    width: size,
    height: size,
    backgroundColor: getAvatarColor(characters),
  };
  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      {isSpeaking && <SpeakingRing />}
      <AppText
        variant="title"
        color="onPrimary"
        style={{fontSize: size * 0.44, lineHeight: size * 0.56}}>
        {characters[0]?.toUpperCase()}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

export default memo(Avatar);
