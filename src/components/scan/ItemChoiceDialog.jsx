import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import ChoiceDialog from '../base/ChoiceDialog.jsx';

/** Lets the user choose an item of the replica without scanning it. `onChoose` receives the item. */
export default function ItemChoiceDialog({onChoose, onClose}) {
  const {t} = useTranslation('scan');
  const {state} = useWarehouse();
  const options = useMemo(
    () =>
      state
        .list('items')
        .flatMap(item =>
          item.deleted
            ? []
            : {value: item.id, label: item.name, description: item.sku},
        ),
    [state],
  );
  return (
    <ChoiceDialog
      title={t('chooseItem')}
      options={options}
      emptyMessage={t('common:lines.noItems')}
      onChoose={option => onChoose(state.get('items', option.value))}
      onClose={onClose}
    />
  );
}
