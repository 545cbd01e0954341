import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import CardList from '../../../components/layout/CardList.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import {formatDate} from '../../../utils/format.js';
import DownloadCard from './DownloadCard.jsx';
import EscapedTextNotice from './EscapedTextNotice.jsx';

/** The `files` of an accounting export. `describeFile(file)` returns its `{url, fileName, params, note}`. */
export default function AccountingFileList({
  files,
  escapedTexts,
  hint,
  countLabel,
  totalLabel,
  describeFile,
  empty,
}) {
  const {t} = useTranslation('exchange', {keyPrefix: 'accounting'});
  const formatAmount = useMoneyFormatter();
  const [isExact, setIsExact] = useState(false);

  function renderFile(file) {
    const {url, fileName, params, note} = describeFile(file);
    const [from, to] = [formatDate(file.from), formatDate(file.to)];
    return (
      <DownloadCard
        title={t('file', {part: file.part, count: files.length})}
        subtitle={from === to ? from : t('dateRange', {from, to})}
        url={url}
        fileName={fileName}
        params={{...params, exactNames: isExact}}>
        {note ? <AppText>{note}</AppText> : null}
        <QuantityStrip
          values={[
            [countLabel, file.documentCount],
            [totalLabel ?? t('total'), formatAmount(file.total)],
          ]}
        />
      </DownloadCard>
    );
  }

  return (
    <CardList
      records={files}
      getKey={file => file.part}
      header={
        files.length > 0 && (
          <>
            <EscapedTextNotice
              escapedTexts={escapedTexts}
              isExact={isExact}
              onChange={setIsExact}
            />
            <AppText variant="caption">{hint}</AppText>
          </>
        )
      }
      empty={empty}
      renderRecord={renderFile}
    />
  );
}
