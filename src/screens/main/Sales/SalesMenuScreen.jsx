import {useTranslation} from 'react-i18next';
import MenuList from '../../../components/layout/MenuList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useWorkCounts from '../../../hooks/records/useWorkCounts.js';

const ICONS_BY_SCREEN = {
  Opportunities: 'bullseye-arrow',
  Quotes: 'file-document-outline',
  SalesOrders: 'clipboard-text-outline',
  Customers: 'account-group-outline',
};

export default function SalesMenuScreen({navigation}) {
  const {t} = useTranslation('sales');
  const {openQuotes} = useWorkCounts();
  const entries = Object.entries(ICONS_BY_SCREEN).map(([screen, icon]) => ({
    icon,
    label: t(`menu.${screen}.label`),
    description: t(`menu.${screen}.description`),
    count: screen === 'Quotes' ? openQuotes : 0,
    onPress: () => navigation.navigate(screen),
  }));
  return (
    <Screen title={t('title')}>
      <MenuList entries={entries} />
    </Screen>
  );
}
