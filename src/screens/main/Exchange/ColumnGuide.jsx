import {ENTITY_COLUMNS} from '@aisleworks/domain/features/exchange/entities.js';
import {lowerCase, uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import RecordTable from '../../../components/lists/RecordTable.jsx';

/** The columns that a file of `entity` can have, with the other headings that are recognized for them. */
export default function ColumnGuide({entity}) {
  const {t} = useTranslation('exchange');

  function describeRequirement({isRequired, alternative}) {
    if (!isRequired) {
      return null;
    }
    return alternative
      ? t('guide.requiredUnless', {label: t(`columns.${alternative}`)})
      : t('common:yes');
  }

  return (
    <RecordTable
      wrapsText
      title={t('guide.title')}
      initialRowCount={Infinity}
      records={Object.entries(ENTITY_COLUMNS[entity]).map(([id, column]) => ({
        id,
        name: t(`columns.${id}`),
        requirement: describeRequirement(column),
        type: t(`guide.types.${column.type}`),
        headings: uniq([lowerCase(id), ...column.aliases]).join(', '),
      }))}
      columns={[
        {name: 'name', type: 'code', width: 170},
        {name: 'requirement', width: 100},
        {name: 'type', width: 90},
        {name: 'headings', width: 300},
      ].map(column => ({...column, label: t(`guide.${column.name}`)}))}
    />
  );
}
