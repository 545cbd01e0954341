import {getNaturalSortKey} from '@aisleworks/domain/common/codes.js';
import {MANUAL_BIN_KINDS} from '@aisleworks/domain/ledger/bins.js';
import {sortBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import ChoiceDialog from '../base/ChoiceDialog.jsx';

/** Lets the user choose a bin of the replica without scanning it. `onChoose` receives the bin. */
export default function BinChoiceDialog({
  kinds = MANUAL_BIN_KINDS,
  onChoose,
  onClose,
}) {
  const {t} = useTranslation('scan');
  const {state} = useWarehouse();
  const options = useMemo(() => {
    const bins = state
      .list('bins')
      .filter(bin => !bin.deleted && kinds.includes(bin.kind));
    const unsortedOptions = bins.map(bin => ({
      bin,
      value: bin.id,
      label: bin.code,
      sortKey: getNaturalSortKey(bin.code),
    }));
    return sortBy(unsortedOptions, [
      option => option.bin.kind === 'storage',
      'sortKey',
    ]);
  }, [state, kinds]);
  return (
    <ChoiceDialog
      title={t('chooseBin')}
      options={options}
      onChoose={option => onChoose(option.bin)}
      onClose={onClose}
    />
  );
}
