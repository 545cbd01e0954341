import {range} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import PrintButton from './PrintButton.jsx';

const rangeSchema = z.object({
  firstToteNumber: z.int().min(1).max(99_999),
  toteCount: z.int().min(1).max(500),
});

function listToteNumbers(values) {
  const {firstToteNumber = 1, toteCount = 1} =
    rangeSchema.safeParse(values).data ?? {};
  return range(firstToteNumber, firstToteNumber + toteCount);
}

export default function ToteLabelsButton() {
  const {t} = useTranslation('labels', {keyPrefix: 'totes'});
  return (
    <PrintButton
      label={t('title')}
      shape={rangeSchema.shape}
      initialValues={{firstToteNumber: 1, toteCount: 24}}
      buildLabels={({buildToteLabel}, values) =>
        listToteNumbers(values).map(buildToteLabel)
      }>
      <FieldRow>
        {Object.keys(rangeSchema.shape).map(name => (
          <NumberField
            key={name}
            name={name}
            label={t(name)}
            inputMode="numeric"
          />
        ))}
      </FieldRow>
    </PrintButton>
  );
}
