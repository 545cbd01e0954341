import {derivePalletCode} from '@aisleworks/domain/common/shortCodes.js';
import {copyCountField} from '@aisleworks/domain/features/labels/printJobs.js';
import {range} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';
import NumberField from '../../../components/form/NumberField.jsx';
import PrintButton from './PrintButton.jsx';
import PrintDialog from './PrintDialog.jsx';

function NewPalletsDialog(dialogProps) {
  const {t} = useTranslation('labels');
  const [seriesId] = useState(() => createUuid());
  return (
    <PrintDialog
      initialValues={{palletCount: 1}}
      shape={{palletCount: copyCountField}}
      buildLabels={({buildPalletLabel}, {palletCount}) =>
        range(copyCountField.catch(1).parse(palletCount)).map(index =>
          buildPalletLabel(derivePalletCode(`${seriesId}|${index}`)),
        )
      }
      {...dialogProps}>
      <NumberField
        name="palletCount"
        label={t('pallets.count')}
        hint={t('pallets.hint')}
        inputMode="numeric"
      />
    </PrintDialog>
  );
}

/** Prints the label of `palletCode`, or without one labels with new codes. */
export default function PalletLabelsButton({palletCode}) {
  const {t} = useTranslation('labels');
  return palletCode ? (
    <PrintButton
      buildLabels={({buildPalletLabel}) => [buildPalletLabel(palletCode)]}
    />
  ) : (
    <PrintButton label={t('pallets.new')} Dialog={NewPalletsDialog} />
  );
}
