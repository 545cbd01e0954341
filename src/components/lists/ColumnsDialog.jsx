import {xor} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppButton from '../base/AppButton.jsx';
import AppDialog from '../base/AppDialog.jsx';
import Checkbox from '../base/Checkbox.jsx';

/** Chooses the view's columns. The first one names the record, and always stays. */
export default function ColumnsDialog({view, columns, onClose}) {
  const {t} = useTranslation('lists');
  const names = view.columns.map(column => column.name);
  return (
    <AppDialog
      title={t('columns')}
      closeLabel={t('common:done')}
      onClose={onClose}
      actions={
        <AppButton
          isCompact
          variant="outline"
          label={t('resetColumns')}
          onPress={() => view.updateView({columns: null})}
        />
      }>
      <View>
        {columns.map(({name, label}, index) => (
          <Checkbox
            key={name}
            label={label}
            disabled={index === 0}
            isChecked={names.includes(name)}
            onChange={() =>
              view.updateView({columns: xor(names, [name]).join()})
            }
          />
        ))}
      </View>
    </AppDialog>
  );
}
