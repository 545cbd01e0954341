import {useTranslation} from 'react-i18next';
import Screen from '../../../components/layout/Screen.jsx';
import {createRecordScreen} from '../../../components/records/createRecordScreen.jsx';
import {formatDate, formatFullTimestamp} from '../../../utils/format.js';
import AccountingFileList from '../Exchange/AccountingFileList.jsx';
import {describeExport} from './describeExport.js';

function ExportFiles({record}) {
  const {t} = useTranslation('accounting');
  const {id, family, format, through, files, documentCount} = record;
  const describeFile = ({part, from, to, isCreditFile}) => ({
    url: `/accounting-exports/${id}/files/${part}`,
    fileName: `${format}${isCreditFile ? '-credits' : ''}-${from}-to-${to}-${part}.csv`,
    note: isCreditFile && t(`families.${family}.creditFile`),
  });
  return (
    <Screen
      hasList
      title={describeExport(record)}
      subtitle={formatFullTimestamp(record.createdAt)}>
      <AccountingFileList
        files={files}
        escapedTexts={record.escapedTexts}
        hint={t('filesHint', {count: files.length, userName: record.userName})}
        countLabel={t('documents')}
        totalLabel={t(`families.${family}.total`)}
        describeFile={describeFile}
        empty={{
          icon: 'check',
          title: format
            ? t('nothingExported')
            : t('statement.saved', {count: documentCount}),
          message: through && t('covers', {date: formatDate(through)}),
        }}
      />
    </Screen>
  );
}

export default createRecordScreen(
  {
    titleKey: 'reports:reports.accountingExports.title',
    url: '/accounting-exports',
  },
  record => <ExportFiles record={record} />,
);
