import {parseScan} from '@aisleworks/domain/scanning/parseScan.js';
import {resolveScan} from '@aisleworks/domain/scanning/resolveScan.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import AppText from '../../../components/base/AppText.jsx';
import Card from '../../../components/base/Card.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import ScanBar from '../../../components/scan/ScanBar.jsx';
import useScanListener from '../../../hooks/scan/useScanListener.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {selectScannerSettings} from '../../../redux/scannerSettings.js';
import {describePallet} from '../../../utils/describeStock.js';
import {
  formatDate,
  formatQty,
  formatQtyWithUnit,
  joinDetails,
} from '../../../utils/format.js';
import {formatScannedValue} from '../../../utils/formatScannedValue.js';

const MATCH_DESCRIPTIONS = {
  bin: (t, {bin}) => t('binScanned', {code: bin.code}),
  item: (t, {item, qty}) =>
    joinDetails(item.name, item.sku, formatQtyWithUnit(qty, item.uom)),
  document: (t, {collection, record}) =>
    joinDetails(t(`documents.${collection}`), record.number),
  carton: (t, {carton}) => t('test.carton', {number: carton.number}),
  tote: t => t('test.emptyTote'),
  pallet: (t, {palletCode}) => describePallet(palletCode),
  ambiguous: (t, {matches}) => t('test.matchCount', {count: matches.length}),
  unknown: t => t('test.noMatch'),
};

function ScanDetails({scanEvent}) {
  const {t, i18n} = useTranslation('scan');
  const {state} = useWarehouse();
  const settings = useSelector(selectScannerSettings);
  const {symbology, format, fields} = parseScan(scanEvent, settings);
  const resolution = resolveScan(state, scanEvent, settings);
  const symbologyKey = `scan:test.symbologies.${symbology}`;
  const rows = {
    raw: formatScannedValue(scanEvent.value),
    source: t(`test.sources.${scanEvent.source}`),
    symbology: i18n.exists(symbologyKey) && t(symbologyKey),
    format: t(`test.formats.${format}`),
    gtin: fields.gtin,
    sscc: fields.sscc,
    lot: fields.lot,
    serial: fields.serial,
    lotOrSerial: fields.lotOrSerial,
    expiryDate: fields.expiryDate && formatDate(fields.expiryDate),
    count: fields.count && formatQty(fields.count),
    match: MATCH_DESCRIPTIONS[resolution.kind](t, resolution),
  };
  return Object.entries(rows).map(([name, value]) => (
    <KeyValueRow key={name} label={t(`test.${name}`)} value={value} />
  ));
}

/** Shows the raw and the decoded value of the last scan, without acting on it. */
export default function ScanTest() {
  const {t} = useTranslation('scan');
  const [scanEvent, setScanEvent] = useState(null);
  useScanListener(setScanEvent);
  return (
    <>
      <ScanBar prompt={t('test.prompt')} />
      <Card>
        {scanEvent ? (
          <ScanDetails scanEvent={scanEvent} />
        ) : (
          <AppText variant="caption">{t('test.empty')}</AppText>
        )}
      </Card>
    </>
  );
}
