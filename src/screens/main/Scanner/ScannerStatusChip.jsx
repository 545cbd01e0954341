import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import StatusChip from '../../../components/base/StatusChip.jsx';
import useScannerStatus from '../../../hooks/scan/useScannerStatus.js';

const SOURCE_ICONS = {
  sled: 'barcode-scan',
  camera: 'camera-outline',
  manual: 'keyboard-outline',
  none: 'barcode-off',
};

export default function ScannerStatusChip() {
  const {t} = useTranslation('scan');
  const navigation = useNavigation();
  const {activeSource} = useScannerStatus();
  return (
    <StatusChip
      icon={SOURCE_ICONS[activeSource]}
      label={t(`status.${activeSource}`)}
      tone={activeSource === 'none' ? 'warning' : undefined}
      onPress={() => navigation.navigate('ScannerSettings')}
    />
  );
}
