import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import SheetHeader from '../../components/SheetHeader';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import describeError from '../../utils/describeError';
import {parseImportableLink} from '../../utils/linkImport';
import LinkSheet from './LinkSheet';

/** These errors' messages also serve typed addresses, so they name no next step for a received link. */
const FIELD_ERROR_CODES = ['invalidHost', 'invalidPort', 'invalidProxyType'];

function describeLinkError(error, t) {
  const reason = describeError(error, t);
  return FIELD_ERROR_CODES.includes(error.code)
    ? t('sharing.link.brokenMessage', {reason})
    : reason;
}

/** Shows the confirmation sheet for the link that launched the app, and for each later one. */
const IncomingLinkHost = () => {
  const {t} = useTranslation();
  const {links} = useApplication().services;
  const {showSheet, hideSheet} = useSheet();

  const showLink = useEffectEvent(url => {
    try {
      showSheet(<LinkSheet link={parseImportableLink(url)} />);
    } catch (error) {
      showSheet(
        <>
          <SheetHeader
            icon="link-off"
            tone="danger"
            title={t('sharing.link.broken')}
            message={describeLinkError(error, t)}
          />
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={hideSheet}
          />
        </>,
      );
    }
  });

  useEffect(() => {
    links.getInitialUrl().then(url => url && showLink(url));
    return links.subscribe(url => showLink(url));
  }, [links]);

  return null;
};

export default IncomingLinkHost;
