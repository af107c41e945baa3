import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Pill from '../../components/Pill';
import {useApplication} from '../../context/ApplicationContext';
import useStore from '../../hooks/useStore';

const RIDER_EVENTS = {
  lost: {tone: 'warning', icon: 'account-alert', key: 'talk.riderLost'},
  back: {tone: 'success', icon: 'account-check', key: 'talk.riderBack'},
};

/** Who last dropped out of the channel, or returned to it. */
const RiderEvent = () => {
  const {t} = useTranslation();
  const {call} = useApplication().client;
  const event = useStore(call.store, state => state.riderEvent);
  if (!event) {
    return null;
  }
  const {key, ...appearance} = RIDER_EVENTS[event.type];
  return (
    <Pill
      {...appearance}
      label={t(key, {name: event.name})}
      style={styles.pill}
    />
  );
};

const styles = StyleSheet.create({pill: {alignSelf: 'center'}});

export default RiderEvent;
