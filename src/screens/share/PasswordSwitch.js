import {useTranslation} from 'react-i18next';
import SwitchRow from '../../components/SwitchRow';
import useAction from '../../hooks/useAction';

/** Reads a password from the keychain only when turned on. `password` is null while off. */
const PasswordSwitch = ({title, password, getPassword, onChange}) => {
  const {t} = useTranslation();
  const runAction = useAction();
  return (
    <SwitchRow
      icon="key"
      title={title}
      subtitle={t('sharing.share.passwordWarning')}
      value={password !== null}
      onChange={isOn =>
        runAction(async () => onChange(isOn ? await getPassword() : null))
      }
    />
  );
};

export default PasswordSwitch;
