import {useTranslation} from 'react-i18next';
import CheckboxField from '../../../components/form/CheckboxField.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import PrintButton from './PrintButton.jsx';

/** Prints the labels of all `lines` of a receipt or a production output. */
export default function LineLabelsButton({lines}) {
  const {t} = useTranslation('labels');
  const {state} = useWarehouse();
  const knownLines = lines.filter(line => state.get('items', line.itemId));
  return (
    <PrintButton
      recordCount={knownLines.length}
      buildLabels={({buildLineLabels}, values) =>
        buildLineLabels(knownLines, values)
      }>
      {knownLines.some(line => line.qty > 1) && (
        <CheckboxField name="isPerUnit" label={t('perUnit')} />
      )}
    </PrintButton>
  );
}
