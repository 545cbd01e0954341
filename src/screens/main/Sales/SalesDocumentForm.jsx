import {getMaxDiscountPct} from '@aisleworks/domain/features/sales/discount.js';
import {useTranslation} from 'react-i18next';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import AddressFields from '../../../components/form/AddressFields.jsx';
import DateField from '../../../components/form/DateField.jsx';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import useSession from '../../../hooks/session/useSession.js';
import CustomerField from './CustomerField.jsx';
import PricedLinesField, {LiveTotal} from './PricedLinesField.jsx';

const DEFAULT_VALUES = {customerId: null, discountPct: 0, lines: []};

/** The editor of a quote or a sales order. */
export default function SalesDocumentForm({
  dateField,
  linesProps,
  renderNotice,
  ...formProps
}) {
  const {t} = useTranslation('sales');
  const {user} = useSession();
  return (
    <RecordFormScreen
      defaultValues={DEFAULT_VALUES}
      footer={<LiveTotal />}
      {...formProps}>
      {({record}) => (
        <>
          {record && renderNotice?.(record)}
          <CustomerField />
          <PricedLinesField {...linesProps} />
          <SectionTitle>{t('terms')}</SectionTitle>
          <FieldRow minWidth={200}>
            <NumberField
              name="discountPct"
              emptyValue={0}
              label={t('common:fields.discountPct')}
              hint={t('discountHint', {
                maxDiscountPct: getMaxDiscountPct(user),
              })}
            />
            <DateField
              name={dateField}
              label={t(`common:fields.${dateField}`)}
            />
          </FieldRow>
          <TextField
            isCode
            name="customerReference"
            label={t('common:fields.customerReference')}
          />
          <TextField multiline name="note" label={t('common:fields.note')} />
          <SectionTitle>{t('common:fields.shipTo')}</SectionTitle>
          <AddressFields name="shipTo" />
        </>
      )}
    </RecordFormScreen>
  );
}
