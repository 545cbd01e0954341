import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {listPickSources} from '@aisleworks/domain/scanning/pickPlan.js';
import {groupBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../../components/base/AppButton.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import ChoiceDialog from '../../../components/base/ChoiceDialog.jsx';
import Notice from '../../../components/base/Notice.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import ItemThumbnail from '../../../components/images/ItemThumbnail.jsx';
import {describeItemPacks} from '../../../utils/describePrices.js';
import {describeLot} from '../../../utils/describeStock.js';
import {formatQty, joinDetails} from '../../../utils/format.js';
import {metrics} from '../../../utils/theme.js';

const MAX_DISPLAY_CODE_LENGTH = 10;
const MAX_CODE_LENGTH_BESIDE_PHOTO = 7;

function listBinOptions(t, context, itemId) {
  const sources = listPickSources(context, itemId, context.draft.lines);
  return Object.values(groupBy(sources, source => source.binId)).map(
    binSources => ({
      value: binSources[0].binId,
      label: binSources[0].bin.code,
      description: t('pick.available', {
        qty: formatQty(sumDecimals(binSources)),
      }),
    }),
  );
}

/** The current step of a pick: where to go and what to take. */
export default function PickStepCard({scan, step, children}) {
  const {t} = useTranslation('fulfilment');
  const [isChoosingBin, setIsChoosingBin] = useState(false);
  const {state, draft, refId} = scan.context;
  const item = state.get('items', step.itemId);
  const {note} = state.get('salesOrders', step.orderId ?? refId);

  if (!step.bin) {
    return (
      <Card isHighlighted title={item.name} subtitle={item.sku}>
        <Notice
          tone="warning"
          message={t(step.isReserved ? 'pick.stockReserved' : 'pick.noStock', {
            qty: formatQty(step.remainingQty),
          })}
        />
      </Card>
    );
  }

  function preferBin({value: binId, isScanned}) {
    scan.changeDraft(
      currentContext => ({
        ...currentContext.draft,
        ...(isScanned && {binId}),
        prompt: null,
        selectedStepKey: `${item.id}|${binId}`,
        preferredBinIds: {
          ...currentContext.draft.preferredBinIds,
          [item.id]: binId,
        },
      }),
      null,
    );
  }

  const maxCodeLength = item.photoUpdatedAt
    ? MAX_CODE_LENGTH_BESIDE_PHOTO
    : MAX_DISPLAY_CODE_LENGTH;
  const binOptions = listBinOptions(t, scan.context, item.id);
  return (
    <Card
      isHighlighted
      actions={
        binOptions.length > 1 && (
          <AppButton
            isCompact
            variant="outline"
            label={t('pick.useAnotherBin')}
            onPress={() => setIsChoosingBin(true)}
          />
        )
      }>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="caption">
            {t(
              draft.binId === step.bin.id || step.awaitsTote
                ? 'pick.atBin'
                : 'pick.goToBin',
            )}
          </AppText>
          <AppText
            variant={
              step.bin.code.length > maxCodeLength ? 'title' : 'display'
            }>
            {step.bin.code}
          </AppText>
          <AppText variant="strong">{item.name}</AppText>
          <AppText variant="caption">
            {joinDetails(
              item.sku,
              describeItemPacks(item, step.remainingQty),
              describeLot(item, step),
            )}
          </AppText>
        </View>
        <ItemThumbnail item={item} side={88} />
      </View>
      {item.tracking === 'lot' && step.suggestedLotQty < step.remainingQty && (
        <AppText>
          {t('pick.severalLots', {
            qty: formatQty(step.suggestedLotQty),
            lot: step.lotOrSerial,
          })}
        </AppText>
      )}
      <QuantityStrip
        values={[
          [t('pick.toPick'), step.remainingQty],
          [t('picked'), step.pickedQty],
          [t('pick.inBin'), step.binQty],
        ]}
      />
      {children}
      {note ? <Notice tone="neutral" message={note} /> : null}
      {isChoosingBin && (
        <ChoiceDialog
          title={t('pick.useAnotherBin')}
          options={binOptions}
          value={step.bin.id}
          onChoose={preferBin}
          onClose={() => setIsChoosingBin(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: metrics.gap},
  texts: {flex: 1},
});
