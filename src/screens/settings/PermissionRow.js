import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import usePermission from '../../hooks/usePermission';
import {PERMISSION_ICONS} from '../../theme/icons';

const STATUS_TONES = {
  granted: 'success',
  undetermined: 'accent',
  denied: 'warning',
  blocked: 'warning',
};

const PermissionRow = ({name}) => {
  const {t} = useTranslation();
  const {status, isAllowed, request} = usePermission(name);
  const isRefused = status === 'denied' || status === 'blocked';
  if (status === 'unavailable') {
    return null;
  }
  const reason = t(`device.permissions.${name}.reason`);
  return (
    <ListRow
      icon={PERMISSION_ICONS[name]}
      title={t(`device.permissions.${name}.title`)}
      subtitle={
        isRefused
          ? `${reason} ${t(`device.permissions.fix.${status}`)}`
          : reason
      }
      right={
        <Pill
          tone={STATUS_TONES[status]}
          icon={isAllowed ? 'check' : undefined}
          label={t(`device.permissions.status.${status}`)}
        />
      }
      onPress={isAllowed ? undefined : request}
    />
  );
};

export default PermissionRow;
