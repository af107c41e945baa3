import {useTranslation} from 'react-i18next';
import ChoiceTiles from '../../components/ChoiceTiles';

const USE_ICONS = {
  hold: 'gesture-tap-hold',
  toggle: 'toggle-switch-outline',
  replay: 'replay',
};

/** A use is a binding's `action` and `style` as one choice: 'hold', 'toggle' or 'replay'. */
export const getButtonUse = ({action, style}) =>
  action === 'replay' ? 'replay' : style;

export const getBindingFields = use =>
  use === 'replay'
    ? {action: 'replay', style: 'toggle'}
    : {action: 'talk', style: use};

const ButtonUseTiles = ({hasRelease, value, onChange}) => {
  const {t} = useTranslation();
  const options = Object.keys(USE_ICONS)
    .filter(use => hasRelease || use !== 'hold')
    .map(use => ({
      value: use,
      icon: USE_ICONS[use],
      label: t(`device.remotes.uses.${use}`),
    }));
  return (
    <ChoiceTiles
      label={t('device.remotes.use')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
};

export default ButtonUseTiles;
