import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Fingerprint from '../../components/Fingerprint';
import IconBadge from '../../components/IconBadge';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';

const IdentityCard = ({description}) => {
  const {t} = useTranslation();
  const expiryDate = new Date(description.notAfter);
  const isExpired = expiryDate < new Date();
  return (
    <Card>
      <ListRow
        left={
          <IconBadge
            icon="card-account-details"
            tone={isExpired ? 'warning' : 'accent'}
          />
        }
        title={description.commonName || t('sharing.identity.unnamed')}
        subtitle={t(`sharing.identity.${isExpired ? 'expired' : 'valid'}`, {
          date: expiryDate,
        })}
      />
      <AppText variant="secondary" color="secondaryText">
        {t('sharing.identity.explanation')}
      </AppText>
      <Section title={t('sharing.identity.sha1')}>
        <Fingerprint value={description.sha1} />
      </Section>
    </Card>
  );
};

export default IdentityCard;
