import {useTranslation} from 'react-i18next';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import ReplicaRecordLoader from '../../../components/scan/ReplicaRecordLoader.jsx';
import LocationPage from './LocationPage.jsx';

export default function BinScreen({route: {params}}) {
  const {t} = useTranslation('items');
  return (
    <ReplicaRecordLoader title={t('lookup')} collection="bins" id={params?.id}>
      {bin => (
        <LocationPage
          bin={bin}
          params={params}
          title={bin.code}
          subtitle={t(`common:binKinds.${bin.kind}`)}
          extraActions={
            <ModuleSlot key={bin.id} name="binActions" bins={[bin]} />
          }
          empty={{
            icon: 'tray',
            title: t('inventory:emptyBin', {code: bin.code}),
          }}
        />
      )}
    </ReplicaRecordLoader>
  );
}
