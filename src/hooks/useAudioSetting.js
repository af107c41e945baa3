import {useApplication} from '../context/ApplicationContext';
import useAction from './useAction';
import useStore from './useStore';

/** Returns `[value, saveValue]` for one audio setting. A failed save is shown and keeps the old value. */
export default function useAudioSetting(name) {
  const {audioSettings} = useApplication().client.storage;
  const runAction = useAction();
  const value = useStore(audioSettings.store, settings => settings[name]);
  return [
    value,
    nextValue => runAction(() => audioSettings.update({[name]: nextValue})),
  ];
}
