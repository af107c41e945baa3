import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../context/ToastContext';
import describeError from '../utils/describeError';

/** Returns `runAction(action)`, which shows a failure as a toast and resolves to whether `action` succeeded. */
export default function useAction() {
  const {t} = useTranslation();
  const showToast = useToast();
  return useCallback(
    async action => {
      try {
        await action();
        return true;
      } catch (error) {
        showToast(describeError(error, t), 'danger');
        return false;
      }
    },
    [showToast, t],
  );
}
