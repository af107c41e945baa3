import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import {useApplication} from '../../context/ApplicationContext';
import describeError from '../../utils/describeError';
import {parseImportableLink} from '../../utils/linkImport';

// One word with a dot or colon inside, and no scheme.
const BARE_ADDRESS_PATTERN = /^(?!.*:\/\/)\S*[.:]\S+$/;

/** Typed text may also be a link without its scheme, such as `host:port`. */
function parseTypedText(text) {
  const isAddress = BARE_ADDRESS_PATTERN.test(text.trim());
  return parseImportableLink(isAddress ? `mumble://${text}` : text);
}

const PasteLinkForm = ({onLink}) => {
  const {t} = useTranslation();
  const {clipboard} = useApplication().services;
  const [text, setText] = useState('');
  const [error, setError] = useState(null);

  const openText = linkText => {
    try {
      onLink(parseTypedText(linkText));
      setError(null);
      Keyboard.dismiss();
    } catch (linkError) {
      setError(describeError(linkError, t));
    }
  };

  const pasteText = async () => {
    const pastedText = await clipboard.getText();
    if (pastedText.trim() === '') {
      setError(t('sharing.scan.clipboardEmpty'));
    } else {
      openText(pastedText);
    }
  };

  return (
    <>
      <TextField
        label={t('sharing.scan.linkLabel')}
        icon="link-variant"
        placeholder="mumble://…"
        inputMode="url"
        returnKeyType="go"
        value={text}
        error={error}
        onChangeText={nextText => {
          setText(nextText);
          setError(null);
        }}
        onSubmitEditing={() => openText(text)}
      />
      {text === '' ? (
        <Button
          variant="secondary"
          icon="content-paste"
          label={t('sharing.scan.paste')}
          onPress={pasteText}
        />
      ) : (
        <Button label={t('sharing.scan.open')} onPress={() => openText(text)} />
      )}
    </>
  );
};

export default PasteLinkForm;
