import {getAddressLines} from '@aisleworks/domain/address.js';
import {useTranslation} from 'react-i18next';
import Badge from '../../../components/Badge.jsx';
import Card from '../../../components/Card.jsx';
import CardList from '../../../components/CardList.jsx';
import KeyValueRow from '../../../components/KeyValueRow.jsx';
import Screen from '../../../components/Screen.jsx';
import usePagedList from '../../../hooks/usePagedList.js';
import {
  formatDate,
  formatQty,
  formatTimestamp,
  joinDetails,
} from '../../../utils/format.js';

const ENUM_KEY_PREFIXES = {
  status: 'status',
  state: 'status',
  role: 'roles',
  tracking: 'tracking',
};

function formatHistoryValue(t, field, value) {
  if (value === null) {
    return t('home:history.noValue');
  }
  if (ENUM_KEY_PREFIXES[field]) {
    return t(`${ENUM_KEY_PREFIXES[field]}.${value}`);
  }
  switch (typeof value) {
    case 'number':
      return formatQty(value);
    case 'boolean':
      return t(value ? 'yes' : 'no');
    case 'object':
      return (Array.isArray(value) ? value : getAddressLines(value)).join(', ');
    default:
      return (
        (/At$/.test(field) && formatTimestamp(value)) ||
        (/(Date|End|Until)$/.test(field) ? formatDate(value) : value)
      );
  }
}

function HistoryCard({entry}) {
  const {t} = useTranslation();
  return (
    <Card
      title={t(`home:history.${entry.action}`)}
      subtitle={joinDetails(
        entry.userName ?? t('home:history.administrator'),
        formatTimestamp(entry.createdAt),
      )}
      trailing={
        <Badge label={t('home:history.version', {version: entry.version})} />
      }>
      {entry.changes.map(({field, line, oldValue, newValue}, index) => (
        <KeyValueRow
          key={index}
          label={joinDetails(line, t(`fields.${field}`))}
          value={[oldValue, newValue]
            .map(value => formatHistoryValue(t, field, value))
            .join(' → ')}
        />
      ))}
    </Card>
  );
}

export default function RecordHistoryScreen({route: {params}}) {
  const {t} = useTranslation();
  const query = usePagedList(`/${params.collection}/${params.id}/history`);
  return (
    <Screen hasList title={t('record.history')} subtitle={params.name}>
      <CardList
        query={query}
        renderRecord={entry => <HistoryCard entry={entry} />}
        empty={{icon: 'history', title: t('home:history.empty')}}
      />
    </Screen>
  );
}
