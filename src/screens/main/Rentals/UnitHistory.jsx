import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import PageLines from '../../../components/pages/PageLines.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import {describeEntryBins} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import LotHistoryCard, {
  describeEvent,
  listEventDetails,
} from '../Lots/LotHistoryCard.jsx';
import HandoverButton from './HandoverButton.jsx';
import {getUnitUrl} from './unitUrl.js';

/** The PageLines of a rental unit: its movements and events. */
export default function UnitHistory({unit}) {
  const {t} = useTranslation('rentals');
  const renderHandover = ({type, txnId}) =>
    type === 'rentalOut' &&
    txnId !== unit.checkoutId && <HandoverButton checkoutId={txnId} />;
  const renderDetails = entry => (
    <AppText variant="caption" numberOfLines={2}>
      {joinDetails(
        describeEntryBins(entry),
        ...listEventDetails(entry).map(
          ({label, value}) => `${label}: ${value}`,
        ),
        entry.needsRepair && t('common:status.repair'),
      )}
    </AppText>
  );
  return (
    <PageLines
      title={t('unit.history')}
      query={usePagedList(getUnitUrl(unit, '/history'))}
      columns={[
        {name: 'createdAt', label: t('common:fields.date'), type: 'timestamp'},
        {
          name: 'type',
          label: t('items:history.action'),
          isBold: true,
          render: describeEvent,
        },
        {name: 'details', width: 420, render: renderDetails},
        {name: 'userName', width: 120},
        {
          name: 'handover',
          label: t('items:history.document'),
          width: 190,
          render: renderHandover,
        },
      ]}
      renderRecord={entry => (
        <LotHistoryCard entry={entry} actions={renderHandover(entry)} />
      )}
    />
  );
}
