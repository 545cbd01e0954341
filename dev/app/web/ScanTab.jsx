import {useState} from 'react';
import AppButton from '../../../src/components/base/AppButton.jsx';
import ButtonRow from '../../../src/components/base/ButtonRow.jsx';
import Card from '../../../src/components/base/Card.jsx';
import InputBox from '../../../src/components/base/InputBox.jsx';
import ValueRow from './ValueRow.jsx';

const SCRIPT_INTERVAL_MS = 600;

const expandSeparators = code => code.replaceAll('<GS>', '\x1d');

export default function ScanTab({status: {sampleCodes}, fakes, onScan}) {
  const [script, setScript] = useState('');
  const [openGroupName, setOpenGroupName] = useState(null);
  const values = expandSeparators(script)
    .split('\n')
    .filter(line => line.trim());

  function renderGroup([name, codes]) {
    const isOpen = name === openGroupName;
    return (
      <Card key={name}>
        <ValueRow
          value={name}
          description={
            isOpen ? 'Press a code to scan it.' : `${codes.length} to scan`
          }
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          onPress={() => setOpenGroupName(isOpen ? null : name)}
        />
        {isOpen &&
          codes.map(code => (
            <ValueRow
              key={code.value + code.description}
              variant="body"
              icon="barcode-scan"
              onPress={() => onScan(expandSeparators(code.value))}
              {...code}
            />
          ))}
      </Card>
    );
  }

  return (
    <>
      <Card
        title="Send scans"
        subtitle="One code per line. Write <GS> for the GS1 separator.">
        <InputBox
          multiline
          aria-label="Codes to scan"
          autoCapitalize="none"
          spellCheck={false}
          value={script}
          onChangeText={setScript}
        />
        <ButtonRow>
          <AppButton
            isCompact
            variant="outline"
            label="Send as burst"
            disabled={values.length < 2}
            onPress={() => fakes.scanner.playScript(values)}
          />
          <AppButton
            isCompact
            label={values.length > 1 ? 'Play script' : 'Send scan'}
            disabled={values.length === 0}
            onPress={() =>
              values.length > 1
                ? fakes.scanner.playScript(values, {
                    intervalMs: SCRIPT_INTERVAL_MS,
                  })
                : onScan(values[0])
            }
          />
        </ButtonRow>
      </Card>
      {Object.entries(sampleCodes)
        .filter(([, codes]) => codes.length > 0)
        .map(renderGroup)}
    </>
  );
}
