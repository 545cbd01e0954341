import {useTranslation} from 'react-i18next';
import RecordLoader from './RecordLoader.jsx';

/**
 * Returns a screen that shows `renderRecord(record)` for its route's `id` under the collection `url`.
 * Other options go to RecordLoader.
 */
export function createRecordScreen(
  {titleKey, url, ...loaderProps},
  renderRecord,
) {
  return function RecordScreen({route}) {
    const {t} = useTranslation();
    return (
      <RecordLoader
        title={t(titleKey)}
        url={`${url}/${route.params?.id}`}
        {...loaderProps}>
        {renderRecord}
      </RecordLoader>
    );
  };
}
