import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Notice from '../../../components/base/Notice.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useSession from '../../../hooks/session/useSession.js';
import {formatQty} from '../../../utils/format.js';
import FileCard from './FileCard.jsx';
import OutcomeSummary from './OutcomeSummary.jsx';
import RowCard from './RowCard.jsx';

const STATUS_TONES = {
  refused: 'danger',
  ready: 'info',
  noChanges: 'neutral',
  done: 'success',
};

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

function listRows({errors = [], skippedRows = [], sampleRows}, status) {
  return [
    ...errors.map(({row, column, error}) => ({
      kind: 'error',
      row,
      column,
      message: error,
    })),
    ...skippedRows.map(({row, reason}) => ({
      kind: 'skipped',
      row,
      message: reason,
    })),
    ...(status === 'ready' ? sampleRows : []).map(values => ({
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
      toolbar={
        <Notice
          tone={STATUS_TONES[status]}
          title={t(`outcome.${status}.title`, {count: outcome.errorCount})}
          message={t(`outcome.${status}.message`)}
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
        records={listRows(outcome, status)}
        getKey={(row, index) => index}
        renderRecord={row => <RowCard entity={entity} {...row} />}
        header={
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
        }
      />
    </Screen>
  );
}
