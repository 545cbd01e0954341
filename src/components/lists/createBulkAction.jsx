import {useTranslation} from 'react-i18next';
import BulkButton from './BulkButton.jsx';

/**
 * Returns the slot component that posts `<url>/:id/<action>` for the listed version of each selected record.
 * `textKey` is the i18next key of its `label` and `message`. With `ignoresVersion`, the action also applies
 * to a record that has changed since it was listed.
 */
export default function createBulkAction({
  url,
  action,
  icon,
  textKey,
  ignoresVersion,
}) {
  return function BulkAction({selection}) {
    const {t} = useTranslation();
    return (
      <BulkButton
        selection={selection}
        icon={icon}
        label={t(`${textKey}.label`)}
        message={t(`${textKey}.message`)}
        buildRequest={({id, version}) => ({
          url: `${url}/${id}/${action}`,
          params: ignoresVersion ? undefined : {version},
        })}
      />
    );
  };
}
