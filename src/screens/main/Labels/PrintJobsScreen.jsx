import {countLabels} from '@aisleworks/domain/features/labels/printJobs.js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppButton from '../../../components/base/AppButton.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useConfirm from '../../../hooks/session/useConfirm.js';
import useLayout from '../../../hooks/session/useLayout.js';
import {removePrintJob} from '../../../redux/printing/printJobsSlice.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import PrinterCard from './PrinterCard.jsx';
import usePrinter from './usePrinter.js';

export default function PrintJobsScreen() {
  const {t} = useTranslation('labels');
  const dispatch = useDispatch();
  const requestConfirmation = useConfirm();
  const {jobs, displayName, isSending, sendJobs} = usePrinter();
  const {isWide} = useLayout();
  const hasJobs = jobs.length > 0;

  async function confirmRemoval(job) {
    if (
      await requestConfirmation({
        title: t('jobs.removeTitle'),
        message: t('jobs.removeMessage'),
        confirmLabel: t('common:remove'),
        isDestructive: true,
      })
    ) {
      dispatch(removePrintJob(job.id));
    }
  }

  function renderJob(job) {
    return (
      <Card
        title={job.title}
        subtitle={joinDetails(
          t('labelCount', {count: countLabels(job)}),
          formatTimestamp(job.createdAt),
        )}
        trailing={
          isSending(job.id) ? (
            <Badge
              tone="info"
              icon="progress-clock"
              label={t('jobs.sending')}
            />
          ) : (
            <Badge
              tone="warning"
              icon="printer-alert"
              label={t('jobs.notPrinted')}
            />
          )
        }
        actions={
          <>
            <AppButton
              isCompact
              variant="outline"
              label={t('common:remove')}
              disabled={isSending(job.id)}
              onPress={() => confirmRemoval(job)}
            />
            <AppButton
              isCompact
              label={t('common:retry')}
              isLoading={isSending(job.id)}
              onPress={() => sendJobs([job])}
            />
          </>
        }
      />
    );
  }

  return (
    <Screen
      hasList
      worksOffline
      title={t('jobs.title')}
      subtitle={displayName}
      aside={<PrinterCard />}
      footer={
        jobs.length > 1 && (
          <AppButton
            label={t('jobs.retryAll')}
            isLoading={jobs.some(job => isSending(job.id))}
            onPress={() => sendJobs(jobs)}
          />
        )
      }>
      <CardList
        records={jobs}
        renderRecord={renderJob}
        footer={
          hasJobs &&
          !isWide && (
            <>
              <SectionTitle>{t('printer.title')}</SectionTitle>
              <PrinterCard />
            </>
          )
        }
        empty={{
          icon: 'printer-check',
          title: t('jobs.empty'),
          message: t('jobs.emptyMessage'),
        }}
      />
    </Screen>
  );
}
