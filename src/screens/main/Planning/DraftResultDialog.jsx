import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import AppDialog from '../../../components/base/AppDialog.jsx';
import AppText from '../../../components/base/AppText.jsx';
import Notice from '../../../components/base/Notice.jsx';

const ORDER_KINDS = {
  purchaseOrders: {
    icon: 'clipboard-text-outline',
    screen: 'PurchaseOrder',
    listScreen: 'PurchaseOrders',
  },
  workOrders: {
    icon: 'cog-outline',
    screen: 'WorkOrder',
    listScreen: 'WorkOrders',
  },
};

/** Reports what was drafted, and leads to the drafts. */
export default function DraftResultDialog({result, onClose}) {
  const {t} = useTranslation('planning');
  const navigation = useNavigation();
  const kinds = Object.keys(ORDER_KINDS).filter(
    kind => result[kind].length > 0,
  );
  const outcome = kinds.length > 0 ? 'created' : 'unchanged';

  function openDrafts(kind) {
    const {screen, listScreen} = ORDER_KINDS[kind];
    onClose();
    if (result[kind].length === 1) {
      navigation.navigate(screen, {id: result[kind][0].id});
    } else {
      navigation.navigate(listScreen, {filter: 'draft'});
    }
  }

  return (
    <AppDialog
      title={t(`result.${outcome}.title`)}
      closeLabel={t('common:done')}
      onClose={onClose}>
      <AppText>{t(`result.${outcome}.message`)}</AppText>
      {kinds.map(kind => (
        <AppButton
          key={kind}
          isCompact
          icon={ORDER_KINDS[kind].icon}
          label={t(`result.${kind}`, {
            count: result[kind].length,
            number: result[kind][0].number,
          })}
          onPress={() => openDrafts(kind)}
        />
      ))}
      {result.withoutSupplierCount > 0 && (
        <Notice
          tone="warning"
          message={t('result.withoutSupplier', {
            count: result.withoutSupplierCount,
          })}
        />
      )}
    </AppDialog>
  );
}
