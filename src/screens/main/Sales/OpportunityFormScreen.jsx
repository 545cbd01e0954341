import {getUserName} from '@aisleworks/domain/common/users.js';
import {
  OPPORTUNITY_DEFAULTS,
  OPPORTUNITY_STAGES,
  opportunityInputSchema,
} from '@aisleworks/domain/features/sales/opportunities.js';
import {useTranslation} from 'react-i18next';
import FieldRow from '../../../components/form/FieldRow.jsx';
import NumberField from '../../../components/form/NumberField.jsx';
import SelectField from '../../../components/form/SelectField.jsx';
import TextField from '../../../components/form/TextField.jsx';
import DocumentFormScreen from '../../../components/lines/DocumentFormScreen.jsx';
import useSession from '../../../hooks/session/useSession.js';
import {describeRoles} from '../../../utils/describeRoles.js';
import CustomerField from './CustomerField.jsx';
import {requirePrices} from './requirePrices.js';
import {OPPORTUNITY_LINES} from './salesLines.jsx';

const schema = requirePrices(opportunityInputSchema, 'price');

export default function OpportunityFormScreen({route}) {
  const {t} = useTranslation('sales');
  const {user, isPermitted} = useSession();
  const id = route.params?.id;
  return (
    <DocumentFormScreen
      id={id}
      title={t(id ? 'opportunity.edit' : 'opportunity.new')}
      url="/opportunities"
      schema={schema}
      defaultValues={{
        ...OPPORTUNITY_DEFAULTS,
        name: '',
        customerId: null,
        ownerId: user.id,
        ownerName: getUserName(user),
      }}
      detailScreen="Opportunity"
      declaration={OPPORTUNITY_LINES}
      renderHeader={({form: {values}}) => (
        <FieldRow minWidth={175}>
          <TextField name="name" label={t('common:fields.name')} />
          <CustomerField />
          <SelectField
            name="stage"
            label={t('common:fields.stage')}
            initialLabel={values.stage}
            options={OPPORTUNITY_STAGES.map(stage => ({
              value: stage,
              label: t(`stages.${stage}`),
            }))}
          />
          {isPermitted('manage') && (
            <SelectField
              name="ownerId"
              label={t('common:fields.ownerName')}
              initialLabel={values.ownerName}
              url="/users"
              buildOption={owner => ({
                label: getUserName(owner),
                description: describeRoles(owner),
              })}
            />
          )}
        </FieldRow>
      )}
      renderTerms={({form: {values}}) => (
        <>
          {values.lines.length === 0 && (
            <NumberField
              name="amount"
              label={t('opportunity.estimate')}
              hint={t('opportunity.estimateHint')}
            />
          )}
          <TextField multiline name="note" label={t('common:fields.note')} />
        </>
      )}
    />
  );
}
