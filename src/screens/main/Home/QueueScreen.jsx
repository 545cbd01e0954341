import {useFocusEffect} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import Notice from '../../../components/base/Notice.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useServices from '../../../hooks/session/useServices.js';
import {markRejectionsSeen} from '../../../redux/queue/queueActions.js';
import {
  findBlockedIds,
  findWaitingIds,
  isFailing,
} from '../../../redux/queue/queueDependencies.js';
import {selectOpenEntries} from '../../../redux/queue/queueSlice.js';
import {getErrorMessage} from '../../../utils/errorMessages.js';
import {formatTimestamp} from '../../../utils/format.js';
import QueueEntryCard from './QueueEntryCard.jsx';
import ReopenedDraftCard from './ReopenedDraftCard.jsx';
import useReopenedDrafts from './useReopenedDrafts.js';

const SECTION_ORDER = ['rejected', 'awaitingApproval', 'pending'];

const getSection = entry => (isFailing(entry) ? 'rejected' : entry.syncState);

export default function QueueScreen() {
  const {t} = useTranslation('home');
  const {syncEngine} = useServices();
  const openEntries = useSelector(selectOpenEntries);
  const reopenedDrafts = useReopenedDrafts();
  const {lastSyncedAt, error, isOnline} = useSelector(
    reduxState => reduxState.sync,
  );
  const [isSyncing, setIsSyncing] = useState(false);
  const blockedIds = useMemo(
    () =>
      new Set([
        ...findBlockedIds(openEntries, isFailing),
        ...findWaitingIds(openEntries),
      ]),
    [openEntries],
  );
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(markRejectionsSeen(openEntries));
    }, [dispatch, openEntries]),
  );
  const entries = sortBy(openEntries, [
    entry => SECTION_ORDER.indexOf(getSection(entry)),
  ]);

  async function runSync() {
    setIsSyncing(true);
    await syncEngine.runSync();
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
      aside={
        <Card title={t('queue.device')}>
          <KeyValueRow
            label={t('queue.connection')}
            value={t(isOnline ? 'queue.online' : 'queue.offline')}
          />
          {SECTION_ORDER.map(section => (
            <KeyValueRow
              key={section}
              label={t(`queue.sections.${section}`)}
              value={
                entries.filter(entry => getSection(entry) === section).length
              }
            />
          ))}
        </Card>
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
          onPress={runSync}
        />
      }>
      <CardList
        records={entries}
        getKey={entry => entry.transaction.id}
        renderRecord={(entry, index) => (
          <>
            {(index === 0 ||
              getSection(entry) !== getSection(entries[index - 1])) && (
              <SectionTitle>
                {t(`queue.sections.${getSection(entry)}`)}
              </SectionTitle>
            )}
            <QueueEntryCard
              entry={entry}
              isBlocked={blockedIds.has(entry.transaction.id)}
            />
          </>
        )}
        header={
          reopenedDrafts.length > 0 &&
          reopenedDrafts.map(draft => (
            <ReopenedDraftCard key={draft.draftKey} {...draft} />
          ))
        }
        empty={
          reopenedDrafts.length === 0 && {
            icon: 'cloud-check-outline',
            title: t('queue.empty'),
            message: t('queue.emptyHint'),
          }
        }
      />
    </Screen>
  );
}
