import {
  getBinRange,
  sortBins,
} from '@aisleworks/domain/features/labels/labelContent.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import FieldRow from '../../../components/form/FieldRow.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import PrintButton from './PrintButton.jsx';
import PrintDialog from './PrintDialog.jsx';

/** Returns the bins that a range is chosen from: `bins`, or the whole warehouse for a single bin. */
function listSelectableBins(state, bins) {
  const otherBins =
    bins.length > 1
      ? []
      : state
          .list('bins')
          .filter(
            bin =>
              bin.kind === 'storage' && !bin.deleted && bin.id !== bins[0].id,
          );
  return sortBins([...bins, ...otherBins]);
}

function BinRangeDialog({bins, ...dialogProps}) {
  const {t} = useTranslation('labels');
  const {state} = useWarehouse();
  const [selectableBins] = useState(() => listSelectableBins(state, bins));
  const initialBins = bins.length > 1 ? selectableBins : bins;
  const options = selectableBins.map(bin => ({value: bin.id, label: bin.code}));
  return (
    <PrintDialog
      initialValues={{
        firstBinId: initialBins[0].id,
        lastBinId: initialBins.at(-1).id,
      }}
      buildLabels={({buildBinLabel}, values) =>
        getBinRange(selectableBins, values).map(buildBinLabel)
      }
      {...dialogProps}>
      <FieldRow>
        <SelectField
          name="firstBinId"
          label={t('firstBin')}
          options={options}
        />
        <SelectField name="lastBinId" label={t('lastBin')} options={options} />
      </FieldRow>
    </PrintDialog>
  );
}

export default function BinLabelsButton({bins}) {
  return (
    <PrintButton
      recordCount={bins.length}
      Dialog={BinRangeDialog}
      bins={bins}
    />
  );
}
