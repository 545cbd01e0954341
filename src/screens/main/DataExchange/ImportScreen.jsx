import {ENTITIES} from '@aisleworks/domain/exchange/entities.js';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/AppText.jsx';
import MenuList from '../../../components/MenuList.jsx';
import Screen from '../../../components/Screen.jsx';
import {ENTITY_ICONS} from './entityIcons.js';

export default function ImportScreen({navigation}) {
  const {t} = useTranslation('dataExchange');
  const entries = ENTITIES.map(entity => ({
    icon: ENTITY_ICONS[entity],
    label: t(`entities.${entity}.title`),
    description: t(`entities.${entity}.description`),
    onPress: () => navigation.navigate('ImportFile', {entity}),
  }));
  return (
    <Screen title={t('import.title')}>
      <AppText variant="caption">{t('import.order')}</AppText>
      <MenuList entries={entries} />
    </Screen>
  );
}
