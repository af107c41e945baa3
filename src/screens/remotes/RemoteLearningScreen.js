import {useEffect} from 'react';
import {useApplication} from '../../context/ApplicationContext';
import useAudioHold from '../../hooks/useAudioHold';
import useStore from '../../hooks/useStore';
import BleScanStep from './BleScanStep';
import ButtonTestStep from './ButtonTestStep';
import ListeningStep from './ListeningStep';

const STEP_COMPONENTS = {scanning: BleScanStep, captured: ButtonTestStep};

const RemoteLearningScreen = () => {
  const {learning} = useApplication().ride;
  const step = useStore(learning.store, state => state.step);
  const Step = STEP_COMPONENTS[step] ?? ListeningStep;

  // Media buttons reach an app only while it plays audio, and a headset's
  // button can behave differently once its microphone is open, as in a call.
  useAudioHold({playback: true});

  useEffect(() => {
    learning.listenForKeys();
    return learning.stop;
  }, [learning]);

  return <Step />;
};

export default RemoteLearningScreen;
