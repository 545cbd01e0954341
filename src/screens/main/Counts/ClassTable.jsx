import {getIntervalField} from '@aisleworks/domain/features/counts/itemClasses.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import ButtonRow from '../../../components/base/ButtonRow.jsx';
import Permitted from '../../../components/base/Permitted.jsx';
import QueryTable from '../../../components/pages/QueryTable.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

export default function ClassTable() {
  const {t} = useTranslation('counts', {keyPrefix: 'classes'});
  const navigation = useNavigation();
  const {warehouse} = useWarehouse();
  const query = useResource('/count-classes');
  return (
    <QueryTable
      title={t('title')}
      action={{
        label: t('allItems'),
        onPress: () => navigation.navigate('ItemClasses'),
      }}
      query={{...query, data: query.data?.data}}
      columns={[
        {
          name: 'countClass',
          type: 'code',
          width: 80,
          render: ({countClass}) => t('name', {countClass}),
        },
        {
          name: 'interval',
          label: t('interval'),
          width: 130,
          render: ({countClass}) =>
            t('every', {count: warehouse[getIntervalField(countClass)]}),
        },
        {name: 'itemCount', type: 'number'},
        {name: 'binCount', type: 'number'},
        {name: 'movedValue', type: 'money', permission: 'viewCosts'},
      ]}
      footer={
        <>
          <AppText variant="caption">{t('hint')}</AppText>
          <Permitted permission="supervise">
            <ButtonRow>
              <WriteButton
                isCompact
                variant="outline"
                icon="refresh"
                label={t('refresh')}
                request={{url: '/count-classes/refresh'}}
                successMessage={t('refreshed')}
              />
            </ButtonRow>
          </Permitted>
        </>
      }
    />
  );
}
