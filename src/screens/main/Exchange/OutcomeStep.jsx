import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Notice from '../../../components/base/Notice.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useLayout from '../../../hooks/session/useLayout.js';
import useSession from '../../../hooks/session/useSession.js';
import {formatQty} from '../../../utils/format.js';
import FileCard from './FileCard.jsx';
import OrderTotalCard from './OrderTotalCard.jsx';
import OutcomeSummary from './OutcomeSummary.jsx';
import QuestionCard from './QuestionCard.jsx';
import RefusedRowsCard from './RefusedRowsCard.jsx';
import RowCard from './RowCard.jsx';
import SampleTable from './SampleTable.jsx';

const STATUS_TONES = {
  refused: 'danger',
  ready: 'info',
  noChanges: 'neutral',
  done: 'success',
};

const MAX_STACKED_CARD_COUNT = 3;

function getStatus({step, outcome}) {
  if (outcome.errors) {
    return 'refused';
  }
  if (step === 'done') {
    return 'done';
  }
  return outcome.createdCount + outcome.updatedCount > 0
    ? 'ready'
    : 'noChanges';
}

function listRows(outcome, sampleRows) {
  const listKind = (kind, entries = []) =>
    entries.map(entry => ({
      kind,
      message: entry.error ?? entry.warning ?? entry.reason,
      ...entry,
    }));
  return [
    ...listKind('error', outcome.errors ?? outcome.refusedRows),
    ...listKind('warning', outcome.warnings),
    ...listKind('order', outcome.orders),
    ...listKind('skipped', outcome.skippedRows),
    ...sampleRows.map(values => ({
      kind: 'sample',
      row: values.rowNumber,
      values,
    })),
  ];
}

/** The preview and the result, which have the same content. */
export default function OutcomeStep({entity, importer, ...screenProps}) {
  const {t} = useTranslation('exchange');
  const navigation = useNavigation();
  const {isOnline} = useSession();
  const {file, outcome} = importer;
  const status = getStatus(importer);
  const warningCount = status === 'ready' ? outcome.warnings.length : 0;
  const {isWide} = useLayout();
  const sampleRows = status === 'ready' ? outcome.sampleRows : [];
  const rows = listRows(outcome, isWide ? [] : sampleRows);
  const mainAction = {
    refused: {
      label: t('file.chooseAgain'),
      disabled: !isOnline,
      onPress: importer.chooseFile,
    },
    ready: {
      label: t('import.apply'),
      disabled: !isOnline,
      onPress: importer.applyImport,
    },
  }[status] ?? {
    label: t('common:done'),
    onPress: () => navigation.popTo('Import'),
  };

  return (
    <Screen
      {...screenProps}
      hasList
      isFullWidth={isWide}
      toolbar={
        <Notice
          tone={warningCount > 0 ? 'warning' : STATUS_TONES[status]}
          title={t(`outcome.${status}.title`, {count: outcome.errorCount})}
          message={
            warningCount > 0
              ? t('outcome.ready.warnings', {count: warningCount})
              : t(`outcome.${status}.message`, {
                  context:
                    outcome.questions.length > 0 ? 'question' : undefined,
                })
          }
        />
      }
      footer={
        <>
          {status !== 'done' && (
            <AppButton
              variant="outline"
              label={t('mapping.title')}
              onPress={importer.editColumns}
            />
          )}
          <AppButton {...mainAction} />
        </>
      }>
      <CardList
        hasColumns={isWide && rows.length > MAX_STACKED_CARD_COUNT}
        records={rows}
        footer={
          isWide &&
          sampleRows.length > 0 && (
            <SampleTable entity={entity} rows={sampleRows} />
          )
        }
        getKey={(row, index) => index}
        renderRecord={row =>
          row.kind === 'order' ? (
            <OrderTotalCard {...row} />
          ) : (
            <RowCard entity={entity} {...row} />
          )
        }
        header={
          <>
            <FileCard file={file} layout={outcome.layout}>
              {outcome.errors ? null : <OutcomeSummary outcome={outcome} />}
              {outcome.errorCount > outcome.errors?.length && (
                <AppText>
                  {t('outcome.truncated', {
                    listedCount: formatQty(outcome.errors.length),
                  })}
                </AppText>
              )}
            </FileCard>
            {status !== 'done' &&
              outcome.questions.map(name => (
                <QuestionCard
                  key={name}
                  name={name}
                  value={importer.options[name]}
                  onAnswer={importer.revisePreview}
                />
              ))}
            {(outcome.validRowCount ?? outcome.refusedRows?.length) > 0 && (
              <RefusedRowsCard importer={importer} />
            )}
          </>
        }
      />
    </Screen>
  );
}
