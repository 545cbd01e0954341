import {formatPercent} from '../../../utils/format.js';
import MasterListScreen from '../Manage/MasterListScreen.jsx';

export default function TaxCodeListScreen() {
  return (
    <MasterListScreen
      collection="taxCodes"
      url="/tax-codes"
      formScreen="TaxCodeForm"
      columns={[
        {name: 'name', type: 'code', width: 240, isSortable: true},
        {name: 'accountingName', width: 280},
        {name: 'ratePct', type: 'number', isSortable: true},
      ]}
      getCardProps={({name, accountingName, ratePct}) => ({
        title: name,
        subtitle: accountingName,
        trailing: formatPercent(ratePct),
      })}
    />
  );
}
