import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSheet} from '../context/SheetContext';
import describeError from '../utils/describeError';
import Button from './Button';
import TextField from './TextField';

/** One password field in a sheet. A rejection of `onSubmit` shows under the field. */
const SecretForm = ({label, submitLabel, onSubmit}) => {
  const {t} = useTranslation();
  const {hideSheet} = useSheet();
  const [secret, setSecret] = useState('');
  const [errorText, setErrorText] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  const submitSecret = async () => {
    setIsSubmitting(true);
    try {
      await onSubmit(secret);
    } catch (error) {
      setErrorText(describeError(error, t));
    }
    setIsSubmitting(false);
  };

  return (
    <>
      <TextField
        label={label}
        isSecret
        value={secret}
        error={errorText}
        returnKeyType="go"
        onChangeText={setSecret}
        onSubmitEditing={secret ? submitSecret : undefined}
      />
      <Button
        label={submitLabel}
        disabled={!secret}
        isLoading={isSubmitting}
        onPress={submitSecret}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={hideSheet}
      />
    </>
  );
};

export default SecretForm;
