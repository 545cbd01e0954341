import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import {joinDetails} from '../../../utils/format.js';
import {listSampleColumns} from './sampleColumns.js';

const BADGES = {
  error: {tone: 'danger', icon: 'alert-circle-outline'},
  warning: {tone: 'warning', icon: 'alert'},
  skipped: {tone: 'warning', icon: 'debug-step-over'},
  sample: {tone: 'neutral', icon: 'eye-outline'},
};

/** A row of the file, of the `kind` `error`, `warning` or `skipped` with a `message`, or `sample` with `values`. */
export default function RowCard({
  entity,
  kind,
  row,
  rowCount = 1,
  column,
  message,
  values = {},
}) {
  const {t} = useTranslation('exchange');
  return (
    <Card
      title={joinDetails(
        rowCount > 1
          ? t('outcome.rows', {row, count: rowCount - 1})
          : t('outcome.row', {row}),
        column,
      )}
      trailing={<Badge label={t(`outcome.${kind}`)} {...BADGES[kind]} />}>
      {message ? <AppText>{message}</AppText> : null}
      {listSampleColumns(entity, [values]).map(({name, label, render}) => (
        <KeyValueRow key={name} label={label} value={render(values)} />
      ))}
    </Card>
  );
}
