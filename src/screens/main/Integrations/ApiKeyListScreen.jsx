import {useTranslation} from 'react-i18next';
import RecordListScreen from '../../../components/lists/RecordListScreen.jsx';
import ApiKeyCard from './ApiKeyCard.jsx';
import {listApiKeyColumns} from './integrationColumns.jsx';

export default function ApiKeyListScreen({navigation}) {
  const {t} = useTranslation('integrations', {keyPrefix: 'keys'});
  return (
    <RecordListScreen
      title={t('title')}
      url="/api-keys"
      searchLabel={t('search')}
      columns={listApiKeyColumns()}
      describeCount={values => t('count', values)}
      renderRecord={apiKey => <ApiKeyCard apiKey={apiKey} />}
      createAction={{
        label: t('new'),
        onPress: () => navigation.navigate('ApiKeyForm'),
      }}
      empty={{icon: 'key-outline', title: t('empty')}}
    />
  );
}
