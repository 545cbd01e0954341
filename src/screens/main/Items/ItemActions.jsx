import {getLotId} from '@aisleworks/domain/common/codes.js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import ModuleSlot from '../../../components/layout/ModuleSlot.jsx';
import EditButton from '../../../components/records/EditButton.jsx';
import useLayout from '../../../hooks/session/useLayout.js';
import useSession from '../../../hooks/session/useSession.js';

export default function ItemActions({item, lotOrSerial}) {
  const {t} = useTranslation('items');
  const navigation = useNavigation();
  const {isPermitted} = useSession();
  const {isWide} = useLayout();
  const lotId = getLotId({itemId: item.id, lotOrSerial});
  return lotOrSerial ? (
    <>
      <AppButton
        isCompact
        variant="outline"
        icon="cube-outline"
        label={t('allStock')}
        onPress={() => navigation.push('Item', {id: item.id})}
      />
      <ModuleSlot
        key={lotId}
        name="lotActions"
        item={item}
        lotOrSerial={lotOrSerial}
      />
    </>
  ) : (
    <>
      <ModuleSlot key={lotId} name="itemActions" item={item} />
      {isPermitted('manage') && (
        <EditButton
          isCompact
          variant={isWide ? 'primary' : 'outline'}
          screen="ItemForm"
          id={item.id}
        />
      )}
    </>
  );
}
