import {useTranslation} from 'react-i18next';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import useFeatureUsage from '../../../hooks/session/useFeatureUsage.js';

/** The released revision of an item's bill of materials, in a company that has any. */
export default function RevisionRow({item}) {
  const {t} = useTranslation('items');
  return (
    useFeatureUsage()('production') && (
      <KeyValueRow
        label={t('common:fields.currentRevision')}
        value={item.currentRevision || t('noRevision')}
      />
    )
  );
}
