import {companyInputSchema} from '@aisleworks/domain/features/company/company.js';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import ParsedTextField from '../../../components/form/ParsedTextField.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import {getAdjustmentReasons} from '../../../utils/adjustmentReasons.js';

const formSchema = companyInputSchema.pick({
  stockRemovalReasons: true,
  stockAdditionReasons: true,
});

export default function AdjustmentReasonsScreen() {
  const {t} = useTranslation('counts');
  return (
    <RecordFormScreen
      title={t('reasons.title')}
      url="/companies"
      id={useWarehouse().company.id}
      schema={formSchema}
      getInitialValues={getAdjustmentReasons}>
      {() => (
        <>
          <AppText>{t('reasons.hint')}</AppText>
          {Object.keys(formSchema.shape).map(name => (
            <ParsedTextField
              key={name}
              multiline
              isCode={false}
              rows={7}
              name={name}
              label={t(`common:fields.${name}`)}
              parse={text => compact(text.split('\n').map(line => line.trim()))}
              format={reasons => reasons.join('\n')}
              emptyValue={[]}
            />
          ))}
        </>
      )}
    </RecordFormScreen>
  );
}
