import {capitalize} from 'es-toolkit';
import AppButton from '../../../src/components/base/AppButton.jsx';
import AppText from '../../../src/components/base/AppText.jsx';
import Card from '../../../src/components/base/Card.jsx';
import FilterChips from '../../../src/components/base/FilterChips.jsx';
import {colors} from '../../../src/utils/theme.js';
import {DEV_API_PREFIX, PRINTER_MODES} from '../devApi.js';
import {requestDevApi} from './requestDevApi.js';

const IMAGE_STYLE = {
  alignSelf: 'center',
  boxSizing: 'border-box',
  maxWidth: '100%',
  maxHeight: 320,
  border: `1px solid ${colors.fieldBorder}`,
  borderRadius: 8,
};

function LabelCard({label: {id, zpl, copyCount}, onScan}) {
  async function scanLabel() {
    const {value = ''} = await requestDevApi(`/labels/${id}/code`);
    onScan(value);
  }

  return (
    <Card
      actions={
        <>
          <AppButton
            isCompact
            variant="outline"
            label="Copy ZPL"
            onPress={() => navigator.clipboard.writeText(zpl)}
          />
          <AppButton isCompact label="Scan label" onPress={scanLabel} />
        </>
      }>
      <img
        alt="Printed label"
        src={`${DEV_API_PREFIX}/labels/${id}/image`}
        style={IMAGE_STYLE}
      />
      {copyCount > 1 && <AppText variant="caption">{copyCount} copies</AppText>}
    </Card>
  );
}

export default function LabelsTab({status: {printer}, onScan, onRefresh}) {
  const {address, mode, labels, labelCount} = printer;
  return (
    <>
      <Card title="Fake printer" subtitle={address}>
        <FilterChips
          options={PRINTER_MODES.map(value => ({
            value,
            label: capitalize(value),
          }))}
          value={mode}
          onChange={value =>
            requestDevApi('/printer/mode', {mode: value}).then(onRefresh)
          }
        />
        <AppText variant="caption">
          {labelCount > 0
            ? `Showing the latest ${labels.length} of ${labelCount} received.`
            : 'No labels yet. Open an item and press Print label.'}
        </AppText>
      </Card>
      {labels.map(label => (
        <LabelCard key={label.id} label={label} onScan={onScan} />
      ))}
    </>
  );
}
