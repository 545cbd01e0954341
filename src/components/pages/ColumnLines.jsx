import {useTranslation} from 'react-i18next';
import Card from '../base/Card.jsx';
import {useColumns} from '../lists/columns.jsx';
import RecordSummary from '../lists/RecordSummary.jsx';
import {LINE_ITEM_COLUMNS} from './itemColumns.js';
import {getItemRoute} from './itemRoutes.js';
import PageLines from './PageLines.jsx';

/** PageLines for item `lines` whose cards on a phone show the same `columns` as the table. */
export default function ColumnLines({lines, columns}) {
  const {t} = useTranslation();
  const declaredColumns = [...LINE_ITEM_COLUMNS, ...columns];
  const cardColumns = useColumns(declaredColumns);
  return (
    <PageLines
      title={t('lines.title')}
      records={lines}
      columns={declaredColumns}
      getRoute={getItemRoute}
      renderRecord={line => (
        <Card>
          <RecordSummary columns={cardColumns} record={line} />
        </Card>
      )}
    />
  );
}
