import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import useResource from '../../../hooks/records/useResource.js';
import usePollingInterval from '../../../hooks/session/usePollingInterval.js';
import DownloadCard from './DownloadCard.jsx';
import EscapedTextNotice from './EscapedTextNotice.jsx';

export default function ShipStationExport({url, fileName}) {
  const {t} = useTranslation('exchange', {keyPrefix: 'export'});
  const [isExact, setIsExact] = useState(false);
  const {data: summary} = useResource(`${url}/summary`, {
    pollingInterval: usePollingInterval(true),
  });
  if (summary?.orderCount === 0) {
    return <Card title={t('shipStation')} subtitle={t('nothingPacked')} />;
  }
  return (
    <>
      <DownloadCard
        title={t('shipStation')}
        subtitle={
          summary
            ? t('packedOrders', {count: summary.orderCount})
            : t('shipStationHint')
        }
        url={url}
        fileName={fileName}
        params={{exactNames: isExact}}
      />
      <EscapedTextNotice
        escapedTexts={summary?.escapedTexts ?? []}
        isExact={isExact}
        onChange={setIsExact}
      />
    </>
  );
}
