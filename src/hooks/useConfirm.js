import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/Button';
import SheetHeader from '../components/SheetHeader';
import {useSheet} from '../context/SheetContext';

/** Returns `confirm(options)`, which asks in a sheet and resolves to the answer. */
export default function useConfirm() {
  const {t} = useTranslation();
  const {showSheet, hideSheet} = useSheet();
  return useCallback(
    ({icon, title, message, confirmLabel, cancelLabel, isDestructive = true}) =>
      new Promise(resolve =>
        showSheet(
          <>
            <SheetHeader
              icon={icon}
              tone={isDestructive ? 'danger' : 'accent'}
              title={title}
              message={message}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => {
                resolve(true);
                hideSheet();
              }}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={hideSheet}
            />
          </>,
          {onClose: () => resolve(false)},
        ),
      ),
    [showSheet, hideSheet, t],
  );
}
