import {summarizeTagReads} from '@aisleworks/domain/scanning/tagReads.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {describeLot} from '../../utils/describeStock.js';
import {getErrorMessage} from '../../utils/errorMessages.js';
import {joinDetails} from '../../utils/format.js';
import {metrics} from '../../utils/theme.js';
import AppDialog from '../base/AppDialog.jsx';
import AppText from '../base/AppText.jsx';
import Card from '../base/Card.jsx';
import Notice from '../base/Notice.jsx';
import CardList from '../layout/CardList.jsx';

function SkippedTagCard({read}) {
  const {t} = useTranslation('scan');
  const item = useWarehouse().state.get('items', read.itemId);
  return item ? (
    <Card
      tone="warning"
      title={item.name}
      subtitle={joinDetails(item.sku, describeLot(item, read) || read.epc)}>
      <AppText>{getErrorMessage(read.refusal)}</AppText>
    </Card>
  ) : (
    <Card title={t('tags.unknownTag')} subtitle={read.epc} />
  );
}

/** Summarizes the RFID tags that a scan task's `draft` did not count, and lists them on request. */
export default function TagSummary({draft}) {
  const {t} = useTranslation('scan');
  const [isOpen, setIsOpen] = useState(false);
  const {acceptedCount, unexpected, unknown} = summarizeTagReads(draft);
  const skippedReads = [...unexpected, ...unknown];
  if (skippedReads.length === 0) {
    return null;
  }
  const title = t('tags.notCounted', {count: skippedReads.length});
  const counts = Object.entries({
    accepted: acceptedCount,
    unexpected: unexpected.length,
    unknown: unknown.length,
  }).map(([name, count]) => count > 0 && t(`tags.${name}`, {count}));
  return (
    <>
      <Notice
        tone="warning"
        title={title}
        message={joinDetails(...counts)}
        action={{label: t('tags.review'), onPress: () => setIsOpen(true)}}
      />
      {isOpen && (
        <AppDialog
          hasList
          forwardsScans
          title={title}
          closeLabel={t('common:close')}
          onClose={() => setIsOpen(false)}>
          <View style={styles.list}>
            <CardList
              records={skippedReads}
              getKey={read => read.epc}
              renderRecord={read => <SkippedTagCard read={read} />}
            />
          </View>
        </AppDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {flexShrink: 1, marginHorizontal: -metrics.gutter},
});
