import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';

/** One row for each entry of `icons`, with the `title` and `text` found under `keyPrefix`. */
const Statements = ({keyPrefix, icons}) => {
  const {t} = useTranslation(undefined, {keyPrefix});
  return (
    <Card isList>
      {Object.entries(icons).map(([key, icon]) => (
        <ListRow
          key={key}
          icon={icon}
          iconColor="accent"
          title={t(`${key}.title`)}
          subtitle={t(`${key}.text`)}
        />
      ))}
    </Card>
  );
};

export default Statements;
