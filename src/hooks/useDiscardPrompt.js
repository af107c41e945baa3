import {
  CommonActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import useConfirm from './useConfirm';

/** Asks before a screen with unsaved changes closes. Returns `leaveScreen(action)`, which closes it without asking. */
export default function useDiscardPrompt(hasChanges) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaving = useRef(false);

  usePreventRemove(hasChanges, async ({data}) => {
    if (
      isLeaving.current ||
      (await confirm({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
      }))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return (action = CommonActions.goBack()) => {
    isLeaving.current = true;
    navigation.dispatch(action);
  };
}
