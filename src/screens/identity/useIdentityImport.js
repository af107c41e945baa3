import {useTranslation} from 'react-i18next';
import SecretForm from '../../components/SecretForm';
import SheetHeader from '../../components/SheetHeader';
import {useApplication} from '../../context/ApplicationContext';
import {useSheet} from '../../context/SheetContext';
import {useToast} from '../../context/ToastContext';
import useAction from '../../hooks/useAction';
import useConfirm from '../../hooks/useConfirm';

/** Returns `importIdentity()`, which picks a PKCS#12 file and asks before it replaces the identity. */
export default function useIdentityImport({currentSha256, onReplaced}) {
  const {t} = useTranslation();
  const {services, client} = useApplication();
  const {certificates, files} = services;
  const {showSheet, hideSheet} = useSheet();
  const showToast = useToast();
  const runAction = useAction();
  const confirm = useConfirm();

  async function offerReplacement(identity) {
    const {commonName, sha1, sha256} = await certificates.describe(
      identity.certificatePem,
    );
    if (sha256 === currentSha256) {
      hideSheet();
      showToast(t('sharing.identity.alreadyInUse'));
      return;
    }
    const isConfirmed = await confirm({
      icon: 'card-account-details',
      title: t('sharing.identity.replaceTitle'),
      message: t('sharing.identity.replaceMessage', {
        name: commonName || t('sharing.identity.unnamed'),
        // Every identity that Leeward generates has the same name.
        fingerprintStart: sha1.slice(0, 4).toUpperCase(),
      }),
      confirmLabel: t('sharing.identity.replaceAction'),
    });
    if (isConfirmed) {
      await client.storage.identity.replaceIdentity(identity);
      await onReplaced();
      showToast(t('sharing.identity.replaced'));
    }
  }

  function askForPassword({name, bytes}) {
    showSheet(
      <>
        <SheetHeader
          icon="file-lock"
          title={t('sharing.identity.unlockTitle')}
          message={t('sharing.identity.unlockMessage', {fileName: name})}
        />
        <SecretForm
          label={t('sharing.identity.filePassword')}
          submitLabel={t('sharing.identity.unlockAction')}
          onSubmit={async password => {
            const identity = await certificates.importPkcs12(bytes, password);
            // The confirmation replaces this sheet, so a later failure needs a toast.
            await runAction(() => offerReplacement(identity));
          }}
        />
      </>,
    );
  }

  return () =>
    runAction(async () => {
      const file = await files.pickFile();
      if (!file) {
        return;
      }
      try {
        // Desktop Mumble exports with an empty password.
        await offerReplacement(await certificates.importPkcs12(file.bytes, ''));
      } catch (error) {
        if (error.code !== 'wrongPassword') {
          throw error;
        }
        askForPassword(file);
      }
    });
}
