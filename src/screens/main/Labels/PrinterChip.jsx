import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import StatusChip from '../../../components/base/StatusChip.jsx';
import usePrinter from './usePrinter.js';

export default function PrinterChip() {
  const {t} = useTranslation('labels');
  const navigation = useNavigation();
  const {displayName, usesSocket, needsSetup, jobs} = usePrinter();
  return jobs.length > 0 ? (
    <StatusChip
      icon="printer-alert"
      tone="warning"
      label={t('jobs.count', {count: jobs.length})}
      onPress={() => navigation.navigate('PrintJobs')}
    />
  ) : (
    <StatusChip
      icon={needsSetup ? 'printer-off-outline' : 'printer-outline'}
      label={usesSocket ? displayName : t('printer.browserChip')}
      onPress={() => navigation.navigate('ScannerSettings')}
    />
  );
}
