import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import SheetHeader from '../../components/SheetHeader';
import TextField from '../../components/TextField';
import {useSheet} from '../../context/SheetContext';
import {useToast} from '../../context/ToastContext';
import describeError from '../../utils/describeError';

const MAX_TEXT_LENGTH = 200;

/** Asks for one line. It closes once `onSubmit(text)` resolves, and shows a failure beside the field. */
const TextPromptSheet = ({
  label,
  initialText = '',
  isOptional = false,
  isDestructive = false,
  submitLabel,
  onSubmit,
  renderExtra,
  ...headerProps
}) => {
  const {t} = useTranslation();
  const {hideSheet, isSheetOpen} = useSheet();
  const showToast = useToast();
  const inputRef = useRef(null);
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  // The sheet can be dismissed or replaced before the server answers.
  const isShown = () => inputRef.current !== null && isSheetOpen();

  const submitText = async submittedText => {
    if (isSubmitting) {
      return;
    }
    if (submittedText.trim() === '' && !isOptional) {
      setError(t('admin.required'));
      return;
    }
    setIsSubmitting(true);
    try {
      await onSubmit(submittedText.trim());
      if (isShown()) {
        hideSheet();
      }
    } catch (submitError) {
      const message = describeError(submitError, t);
      if (isShown()) {
        setError(message);
      } else {
        showToast(message, 'danger');
      }
    } finally {
      setIsSubmitting(false);
    }
  };

  return (
    <>
      <SheetHeader
        tone={isDestructive ? 'danger' : 'accent'}
        {...headerProps}
      />
      <TextField
        ref={inputRef}
        label={label}
        value={text}
        error={error}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
        onChangeText={nextText => {
          setText(nextText);
          setError(null);
        }}
        onSubmitEditing={isDestructive ? undefined : () => submitText(text)}
      />
      {renderExtra?.(text, submitText)}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel ?? t('common.save')}
        isLoading={isSubmitting}
        onPress={() => submitText(text)}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={hideSheet}
      />
    </>
  );
};

export default TextPromptSheet;
