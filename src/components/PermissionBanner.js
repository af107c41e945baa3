import {useTranslation} from 'react-i18next';
import usePermission from '../hooks/usePermission';
import {PERMISSION_ICONS} from '../theme/icons';
import Banner from './Banner';

/** Gives the reason for a missing permission and asks for it. Renders nothing once it is allowed. */
const PermissionBanner = ({name, ...bannerProps}) => {
  const {t} = useTranslation();
  const {status, isAllowed, fixLabelKey, request} = usePermission(name);
  if (isAllowed) {
    return null;
  }
  return (
    <Banner
      tone={status === 'undetermined' ? 'accent' : 'warning'}
      icon={PERMISSION_ICONS[name]}
      title={t(`device.permissions.${name}.title`)}
      message={t(`device.permissions.${name}.reason`)}
      action={{label: t(fixLabelKey), onPress: request}}
      {...bannerProps}
    />
  );
};

export default PermissionBanner;
