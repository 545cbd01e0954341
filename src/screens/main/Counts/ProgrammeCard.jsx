import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import ProgressBar from '../../../components/base/ProgressBar.jsx';
import EditButton from '../../../components/records/EditButton.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import useSession from '../../../hooks/session/useSession.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';

/** An open count programme with its progress. */
export default function ProgrammeCard({programme}) {
  const {t} = useTranslation('counts', {keyPrefix: 'programmes'});
  const {isPermitted} = useSession();
  const {id, name, zone, startedAt, binCount, countedBinCount} = programme;
  const remainingCount = binCount - countedBinCount;
  return (
    <Card
      title={name}
      subtitle={joinDetails(
        t(zone ? 'zone' : 'wholeWarehouse', {zone}),
        t('startedAt', {time: formatTimestamp(startedAt)}),
      )}
      trailing={t('progress', {countedBinCount, count: binCount})}
      actions={
        isPermitted('supervise') && (
          <>
            <EditButton isCompact screen="CountProgrammeForm" id={id} />
            <WriteButton
              isCompact
              variant={remainingCount > 0 ? 'outline' : 'primary'}
              label={t('close')}
              question={{
                title: t('closeTitle', {name}),
                message: t('closeMessage', {count: remainingCount}),
              }}
              request={{url: `/count-programmes/${id}/close`}}
              successMessage={t('closed', {name})}
            />
          </>
        )
      }>
      <ProgressBar value={countedBinCount} max={binCount} />
    </Card>
  );
}
