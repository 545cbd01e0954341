import {getLotId} from '@aisleworks/domain/common/codes.js';
import {getLotRestriction} from '@aisleworks/domain/ledger/availability.js';
import {listPalletContents} from '@aisleworks/domain/ledger/pallets.js';
import {useTranslation} from 'react-i18next';
import {
  describeLot,
  describePallet,
  describeUnitCount,
} from '../../utils/describeStock.js';
import {getErrorMessage} from '../../utils/errorMessages.js';
import {formatQty, joinDetails} from '../../utils/format.js';
import ChoiceDialog from '../base/ChoiceDialog.jsx';
import Notice from '../base/Notice.jsx';
import UndecidedWorkNotice from './UndecidedWorkNotice.jsx';
import UnknownCodeNotice from './UnknownCodeNotice.jsx';

const OUTCOME_NOTICES = {
  stock: (t, {item, stock, isContinuation}, {detail, restrictionCode}) => ({
    tone: restrictionCode ? 'warning' : 'success',
    title: `${isContinuation ? '' : '+'}${formatQty(stock.qty)} ${item.name}`,
    message: joinDetails(
      restrictionCode && t(`restrictions.${restrictionCode}`),
      isContinuation && !stock.palletLabel?.code && t('continuation'),
      item.sku,
      stock.packQty && t('pack', {qty: formatQty(stock.packQty)}),
      describeLot(item, stock),
      describePallet(stock.palletLabel?.code),
      detail,
    ),
  }),
  bin: (t, {bin, assignedLines}, {state}) => ({
    tone: 'success',
    title: t('binScanned', {code: bin.code}),
    message:
      assignedLines &&
      t('assignedToBin', {units: describeUnitCount(assignedLines, state)}),
  }),
  tote: (t, {toteCode, toteNumber}) => ({
    tone: 'success',
    title: t('putInTote', {toteName: toteCode ?? t('tote', {toteNumber})}),
  }),
  carton: (t, {carton}) => ({
    tone: 'info',
    title: t('test.carton', {number: carton.number}),
    message: t('fulfilment:ship.prompt'),
  }),
  shipped: (t, {number, carrier, trackingNo}) => ({
    tone: 'success',
    title: t('fulfilment:ship.confirmed', {number}),
    message: joinDetails(carrier, trackingNo),
  }),
  pallet: (t, {palletCode, palletBin, assignedLines}, {state}) => ({
    tone: 'success',
    title: describePallet(palletCode),
    message: assignedLines
      ? t('assignedToBin', {units: describeUnitCount(assignedLines, state)})
      : palletBin &&
        t('palletInBin', {
          units: describeUnitCount(
            listPalletContents(state, palletCode),
            state,
          ),
          code: palletBin.code,
        }),
  }),
  wholePallet: (t, {palletCode, addedLines}, {state}) => ({
    tone: 'success',
    title: describePallet(palletCode),
    message: t('wholePallet', {units: describeUnitCount(addedLines, state)}),
  }),
  prompt: (t, {item}) => ({
    tone: 'info',
    title: item.name,
    message: t(`needs.${item.tracking}`),
  }),
  attached: (t, {item}) => ({
    tone: 'success',
    title: t('attach.done', {sku: item.sku}),
    message: t('attach.scanAgain'),
  }),
  edited: (t, {item, qty}) => ({
    tone: 'success',
    title: t('edited'),
    message: item && `${formatQty(qty)} × ${item.name}`,
  }),
  removed: (t, {serial}) => ({tone: 'neutral', title: t('removed', {serial})}),
  undone: t => ({tone: 'neutral', title: t('undone')}),
  error: (t, {error}) => ({
    tone: 'danger',
    title: t(
      [
        `errorTitles.${error.code}`,
        error.acceptedResolution
          ? 'questions.default.title'
          : 'errorTitles.default',
      ],
      {tracking: error.acceptedResolution?.item.tracking},
    ),
    message: error.details?.errors?.[0].error ?? getErrorMessage(error),
  }),
};

function buildNotice(t, outcome, context, detail) {
  const {state, today} = context ?? {};
  const {stock, abandonedItem} = outcome;
  const lot = stock && state?.get('lots', getLotId(stock));
  const restrictionCode =
    stock &&
    getLotRestriction(
      {...lot, expiryDate: stock.expiryDate ?? lot?.expiryDate},
      today,
    );
  const notice = OUTCOME_NOTICES[outcome.kind](t, outcome, {
    state,
    detail,
    restrictionCode,
  });
  return abandonedItem
    ? {
        ...notice,
        tone: 'warning',
        message: joinDetails(
          notice.message,
          t(`abandoned.${abandonedItem.tracking}`, {sku: abandonedItem.sku}),
        ),
      }
    : notice;
}

function describeMatch(t, {item, bin, record, collection, lotOrSerial}) {
  if (item) {
    return {
      label: item.name,
      description: joinDetails(item.sku, describeLot(item, {lotOrSerial})),
    };
  }
  return bin
    ? {label: t('binScanned', {code: bin.code})}
    : {label: record.number, description: t(`documents.${collection}`)};
}

/**
 * Shows the outcome of the last scan of a `useScanHandler` or `useScanTask` result. A screen can add
 * `scan.errorAction`, the Notice action that resolves the current error.
 */
export default function ScanFeedback({scan, getDetail}) {
  const {t} = useTranslation('scan');
  const {outcome} = scan;
  if (!outcome) {
    const refId = scan.context?.refId;
    return refId ? <UndecidedWorkNotice refId={refId} /> : null;
  }
  if (outcome.kind === 'ambiguous') {
    return (
      <ChoiceDialog
        title={t('ambiguous', {value: outcome.value})}
        options={outcome.matches.map((match, index) => ({
          value: index,
          ...describeMatch(t, match),
        }))}
        onChoose={({value}) =>
          scan.applyResolution({
            ...outcome.matches[value],
            isLotMatch: false,
            isTyped: false,
          })
        }
        onClose={() => scan.setOutcome(null)}
      />
    );
  }
  if (outcome.error?.code === 'UNKNOWN_CODE') {
    const {value} = outcome.error.details;
    return (
      <UnknownCodeNotice
        key={value}
        value={value}
        onAttached={item => scan.setOutcome({kind: 'attached', item})}
      />
    );
  }
  const undoAction = scan.canUndo &&
    !['error', 'attached'].includes(outcome.kind) && {
      label: t('undo'),
      onPress: scan.undoChange,
    };
  const answer = outcome.error?.acceptedResolution;
  const acceptAction = answer && {
    label: t(`useAs.${answer.item.tracking}`),
    onPress: () => scan.applyResolution(answer),
  };
  return (
    <Notice
      {...buildNotice(t, outcome, scan.context, getDetail?.(scan.context))}
      action={scan.errorAction ?? acceptAction ?? undoAction}
    />
  );
}
