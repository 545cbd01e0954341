import {ROLES} from '@aisleworks/domain/common/roles.js';
import {useTranslation} from 'react-i18next';
import useFormField from '../../hooks/records/useFormField.js';
import FieldRow from './FieldRow.jsx';
import SelectField from './SelectField.jsx';

/** The `role` and `warehouseId` of a user or API key. `warehouseName` names the initial warehouse. */
export default function AccessFields({warehouseName}) {
  const {t} = useTranslation();
  const {value: selectedRole} = useFormField('role');
  const describeRole = role => t(`manage:users.roleDescriptions.${role}`);
  return (
    <FieldRow minWidth={220}>
      <SelectField
        name="role"
        label={t('fields.role')}
        hint={describeRole(selectedRole)}
        options={ROLES.map(role => ({
          value: role,
          label: t(`roles.${role}`),
          description: describeRole(role),
        }))}
      />
      <SelectField
        name="warehouseId"
        label={t('fields.warehouseName')}
        url="/warehouses"
        initialLabel={warehouseName}
      />
    </FieldRow>
  );
}
