import {getReadPermission} from '@aisleworks/domain/common/roles.js';
import {partnerInputSchema} from '@aisleworks/domain/features/partners/partners.js';
import {useTranslation} from 'react-i18next';
import ContactFields from '../../../components/form/ContactFields.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import OptionalNumberField from '../../../components/form/OptionalNumberField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import PartnerList from './PartnerList.jsx';

/** Returns the screen entries of the list, the page and the form of `collection`: customers or suppliers. */
export default function createPartnerScreens({
  collection,
  listScreen,
  formScreen,
  detailScreen,
  DetailComponent,
  permission,
  schema = partnerInputSchema,
  ExtraFields,
}) {
  const url = `/${collection}`;

  function PartnerListScreen() {
    return (
      <PartnerList
        collection={collection}
        formScreen={formScreen}
        detailScreen={detailScreen}
      />
    );
  }

  function PartnerFormScreen({navigation, route}) {
    const {t} = useTranslation('manage');
    const id = route.params?.id;
    return (
      <RecordFormScreen
        title={t(`${collection}.${id ? 'edit' : 'new'}`)}
        url={url}
        id={id}
        schema={schema}
        defaultValues={{name: ''}}>
        {({renderActions}) => (
          <>
            <FieldRow minWidth={220}>
              <TextField name="name" label={t('common:fields.name')} />
              <TextField
                isCode
                name="externalId"
                label={t('common:fields.externalId')}
                hint={t('partners.externalIdHint')}
              />
            </FieldRow>
            <ContactFields />
            <OptionalNumberField
              name="paymentDays"
              label={t('common:fields.paymentDays')}
              addLabel={t('pricing:addPaymentTerms')}
              hint={t('pricing:paymentDaysHint')}
            />
            {ExtraFields && <ExtraFields />}
            {renderActions({
              hasUsages: true,
              deleteMessage: t('partners.deleteMessage'),
              onDeleted: () => navigation.pop(2),
            })}
          </>
        )}
      </RecordFormScreen>
    );
  }

  return [
    {
      name: listScreen,
      component: PartnerListScreen,
      permission: getReadPermission(permission),
    },
    {
      name: detailScreen,
      component: DetailComponent,
      permission: getReadPermission(permission),
      fallbackScreen: listScreen,
    },
    {
      name: formScreen,
      component: PartnerFormScreen,
      parentScreen: listScreen,
      permission,
    },
  ];
}
