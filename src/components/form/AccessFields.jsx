import {ADDITIONAL_ROLES, ROLES} from '@aisleworks/domain/common/roles.js';
import {without, xor} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import useFormField from '../../hooks/records/useFormField.js';
import useFeatureUsage from '../../hooks/session/useFeatureUsage.js';
import Checkbox from '../base/Checkbox.jsx';
import FieldFrame from './FieldFrame.jsx';
import FieldRow from './FieldRow.jsx';
import SelectField from './SelectField.jsx';

function AdditionalRolesField({mainRole}) {
  const {t} = useTranslation();
  const {value: roles = [], setValue} = useFormField('additionalRoles');
  return (
    <FieldFrame label={t('fields.additionalRoles')}>
      {without(ADDITIONAL_ROLES, mainRole).map(role => (
        <Checkbox
          key={role}
          label={t(`roles.${role}`)}
          isChecked={roles.includes(role)}
          onChange={() => setValue(xor(roles, [role]))}
        />
      ))}
    </FieldFrame>
  );
}

/** The `role`, `additionalRoles` and `warehouseId` of a user or API key. `warehouseName` names the initial warehouse. */
export default function AccessFields({warehouseName}) {
  const {t} = useTranslation();
  const {value: selectedRole} = useFormField('role');
  const isFeatureUsed = useFeatureUsage();
  const describeRole = role => t(`manage:users.roleDescriptions.${role}`);
  return (
    <>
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
        {isFeatureUsed('warehouses') && (
          <SelectField
            name="warehouseId"
            label={t('fields.warehouseName')}
            url="/warehouses"
            initialLabel={warehouseName}
          />
        )}
      </FieldRow>
      {selectedRole !== 'manager' && (
        <AdditionalRolesField mainRole={selectedRole} />
      )}
    </>
  );
}
