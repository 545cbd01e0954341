import {
  countProgrammeInputSchema,
  getProgrammeProgress,
} from '@aisleworks/domain/features/counts/countProgrammes.js';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/base/Notice.jsx';
import TextField from '../../../components/form/TextField.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {formatDate} from '../../../utils/format.js';

export default function CountProgrammeFormScreen({route}) {
  const {t} = useTranslation('counts');
  const {state, today} = useWarehouse();
  const id = route.params?.id;
  const countZoneBins = zone =>
    getProgrammeProgress({zone: zone?.trim()}, state.list('bins')).binCount;
  return (
    <RecordFormScreen
      title={t(id ? 'programmes.edit' : 'programmes.start')}
      url="/count-programmes"
      id={id}
      schema={countProgrammeInputSchema}
      defaultValues={{
        name: t('programmes.defaultName', {date: formatDate(today)}),
      }}>
      {({form}) => (
        <>
          <TextField name="name" label={t('common:fields.name')} />
          <TextField
            isCode
            name="zone"
            autoCapitalize="characters"
            label={t('common:fields.zone')}
            hint={t('programmes.zoneHint')}
          />
          <Notice
            tone="info"
            message={t('programmes.effect', {
              count: countZoneBins(form.values.zone),
            })}
          />
        </>
      )}
    </RecordFormScreen>
  );
}
