import {
  EVENT_TYPES,
  webhookInputSchema,
} from '@aisleworks/domain/features/integrations/webhooks.js';
import {intersection, xor} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '../../../components/base/Card.jsx';
import Checkbox from '../../../components/base/Checkbox.jsx';
import CheckboxField from '../../../components/form/CheckboxField.jsx';
import FieldFrame from '../../../components/form/FieldFrame.jsx';
import TextField from '../../../components/form/TextField.jsx';
import RecordFormScreen from '../../../components/records/RecordFormScreen.jsx';
import useFormField from '../../../hooks/records/useFormField.js';

const DEFAULT_VALUES = {name: '', url: '', eventTypes: [], active: true};

function EventTypesField() {
  const {t} = useTranslation('integrations');
  const {value, setValue, error} = useFormField('eventTypes');
  return (
    <FieldFrame label={t('common:fields.eventTypes')} error={error}>
      <Card>
        <View>
          {EVENT_TYPES.map(type => (
            <Checkbox
              key={type}
              label={t(`events.${type}`)}
              isChecked={value.includes(type)}
              onChange={() =>
                setValue(intersection(EVENT_TYPES, xor(value, [type])))
              }
            />
          ))}
        </View>
      </Card>
    </FieldFrame>
  );
}

export default function WebhookFormScreen({navigation, route}) {
  const {t} = useTranslation('integrations');
  const id = route.params?.id;
  return (
    <RecordFormScreen
      title={t(id ? 'webhooks.edit' : 'webhooks.new')}
      url="/webhooks"
      id={id}
      schema={webhookInputSchema}
      defaultValues={DEFAULT_VALUES}
      detailScreen="Webhook">
      {({renderActions}) => (
        <>
          <TextField name="name" label={t('common:fields.name')} />
          <TextField
            isCode
            name="url"
            inputMode="url"
            label={t('common:fields.url')}
            hint={t('webhooks.urlHint')}
          />
          <EventTypesField />
          <CheckboxField
            name="active"
            label={t('common:fields.active')}
            hint={t('webhooks.activeHint')}
          />
          {renderActions({
            deleteMessage: t('webhooks.deleteMessage'),
            onDeleted: () => navigation.popTo('Webhooks'),
          })}
        </>
      )}
    </RecordFormScreen>
  );
}
