import {useTranslation} from 'react-i18next';
import {createCreatedAtColumn} from '../../../components/lists/columns.jsx';
import {listDateRangeFilters} from '../../../components/lists/commonFilters.js';
import {joinDetails} from '../../../utils/format.js';
import MasterListScreen from '../Manage/MasterListScreen.jsx';

function getCardProps({name, externalId, address, email, phone}) {
  return {
    title: name,
    subtitle: joinDetails(externalId, address?.city, email ?? phone),
  };
}

/** The list of customers or suppliers. Its props are those of MasterListScreen. */
export default function PartnerList(props) {
  const {t} = useTranslation();
  return (
    <MasterListScreen
      hasDeletedFilter
      columns={[
        {name: 'name', type: 'code', width: 220, isSortable: true},
        {name: 'externalId', width: 120, isSortable: true, isSecondary: true},
        {name: 'email', width: 220, isSortable: true},
        {name: 'phone', width: 140},
        ...['line1', 'city', 'region', 'postalCode', 'country'].map(part => ({
          name: `address.${part}`,
          label: t(`address.${part}`),
          width: 130,
          isSortable: part === 'city',
          isHidden: part !== 'city',
        })),
        createCreatedAtColumn(),
      ]}
      filters={listDateRangeFilters('created')}
      getCardProps={getCardProps}
      {...props}
    />
  );
}
