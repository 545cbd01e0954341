import {useNavigation} from '@react-navigation/native';
import useServices from '../session/useServices.js';

/**
 * Returns `scheduleNavigation(resolution, navigate, {changesScreen})`, which names the scanned record
 * in the scan bar and then calls `navigate()`.
 */
export default function useNavigationScheduler() {
  const navigation = useNavigation();
  const {scanner} = useServices();
  return ({item, bin, record, value}, navigate, {changesScreen = true} = {}) =>
    scanner.scheduleNavigation({
      label: item?.name ?? bin?.code ?? record?.number ?? value,
      navigate: () => navigation.isFocused() && navigate(),
      changesScreen,
    });
}
