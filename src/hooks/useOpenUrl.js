import {useApplication} from '../context/ApplicationContext';
import useAction from './useAction';

export default function useOpenUrl() {
  const {links} = useApplication().services;
  const runAction = useAction();
  return url => runAction(() => links.openUrl(url));
}
