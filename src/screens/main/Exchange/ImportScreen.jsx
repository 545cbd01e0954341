import {ENTITIES} from '@aisleworks/domain/features/exchange/entities.js';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import MenuList from '../../../components/layout/MenuList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import {ENTITY_ICONS} from './entityIcons.js';

export default function ImportScreen({navigation}) {
  const {t} = useTranslation('exchange');
  const entries = ENTITIES.map(entity => ({
    icon: ENTITY_ICONS[entity],
    label: t(`entities.${entity}.title`),
    description: t(`entities.${entity}.description`),
    onPress: () => navigation.navigate('ImportFile', {entity}),
  }));
  return (
    <Screen isFullWidth title={t('import.title')}>
      <AppText variant="caption">{t('import.order')}</AppText>
      <MenuList entries={entries} />
    </Screen>
  );
}
