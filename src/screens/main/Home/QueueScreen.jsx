import {sortBy} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import AppButton from '../../../components/AppButton.jsx';
import CardList from '../../../components/CardList.jsx';
import Notice from '../../../components/Notice.jsx';
import Screen from '../../../components/Screen.jsx';
import SectionTitle from '../../../components/SectionTitle.jsx';
import useServices from '../../../hooks/useServices.js';
import {findBlockedIds} from '../../../redux/queueDependencies.js';
import {selectOpenEntries} from '../../../redux/queueSlice.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {formatTimestamp} from '../../../utils/format.js';
import QueueEntryCard from './QueueEntryCard.jsx';

const SECTION_ORDER = ['rejected', 'held', 'pending'];

export default function QueueScreen() {
  const {t} = useTranslation('home');
  const {syncEngine} = useServices();
  const openEntries = useSelector(selectOpenEntries);
  const {lastSyncedAt, error, isOnline} = useSelector(
    reduxState => reduxState.sync,
  );
  const [isSyncing, setIsSyncing] = useState(false);
  const blockedIds = useMemo(() => findBlockedIds(openEntries), [openEntries]);
  const entries = sortBy(openEntries, [
    entry => SECTION_ORDER.indexOf(entry.syncState),
  ]);

  async function syncNow() {
    setIsSyncing(true);
    await syncEngine.synchronize();
    setIsSyncing(false);
  }

  return (
    <Screen
      hasList
      worksOffline
      title={t('queue.title')}
      subtitle={
        lastSyncedAt &&
        t('queue.lastSynced', {time: formatTimestamp(lastSyncedAt)})
      }
      toolbar={
        error &&
        isOnline && (
          <Notice
            tone="warning"
            title={t('queue.syncFailed')}
            message={getErrorMessage(error)}
          />
        )
      }
      footer={
        <AppButton
          variant="outline"
          icon="sync"
          label={t('queue.syncNow')}
          isLoading={isSyncing}
          onPress={syncNow}
        />
      }>
      <CardList
        records={entries}
        getKey={entry => entry.transaction.id}
        renderRecord={(entry, index) => (
          <>
            {entry.syncState !== entries[index - 1]?.syncState && (
              <SectionTitle>
                {t(`queue.sections.${entry.syncState}`)}
              </SectionTitle>
            )}
            <QueueEntryCard
              entry={entry}
              isBlocked={blockedIds.has(entry.transaction.id)}
            />
          </>
        )}
        empty={{
          icon: 'cloud-check-outline',
          title: t('queue.empty'),
          message: t('queue.emptyHint'),
        }}
      />
    </Screen>
  );
}
