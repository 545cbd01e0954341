import {useTranslation} from 'react-i18next';
import {describeLot} from '../../utils/describeStock.js';
import {getErrorMessage} from '../../utils/errorMessages.js';
import {formatQty, joinDetails} from '../../utils/format.js';
import ChoiceDialog from '../base/ChoiceDialog.jsx';
import Notice from '../base/Notice.jsx';
import UndecidedWorkNotice from './UndecidedWorkNotice.jsx';
import UnknownCodeNotice from './UnknownCodeNotice.jsx';

const OUTCOME_NOTICES = {
  stock: (t, {item, stock}, {detail, today}) => ({
    tone: stock.expiryDate < today ? 'warning' : 'success',
    title: `+${formatQty(stock.qty)} ${item.name}`,
    message: joinDetails(
      stock.expiryDate < today && t('alreadyExpired'),
      item.sku,
      stock.packQty && t('pack', {qty: formatQty(stock.packQty)}),
      describeLot(item, stock),
      detail,
    ),
  }),
  bin: (t, {bin}) => ({
    tone: 'success',
    title: t('binScanned', {code: bin.code}),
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
    title: t([`errorTitles.${error.code}`, 'errorTitles.default']),
    message: error.details?.errors?.[0].error ?? getErrorMessage(error),
  }),
};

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
        options={outcome.matches.map(({item, record, collection}, index) => ({
          value: index,
          label: item?.name ?? record.number,
          description: item?.sku ?? t(`documents.${collection}`),
        }))}
        onChoose={({value}) =>
          scan.applyResolution({...outcome.matches[value], isLotMatch: false})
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
  return (
    <Notice
      {...OUTCOME_NOTICES[outcome.kind](t, outcome, {
        detail: getDetail?.(scan.context),
        today: scan.context?.today,
      })}
      action={scan.errorAction ?? undoAction}
    />
  );
}
