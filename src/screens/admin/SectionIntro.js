import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import {spacing} from '../../theme';

/** Explains a Section from below its title, where a note after its long content would be missed. */
const SectionIntro = ({text}) => (
  <AppText variant="secondary" color="secondaryText" style={styles.text}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({text: {marginHorizontal: spacing.xs}});

export default SectionIntro;
