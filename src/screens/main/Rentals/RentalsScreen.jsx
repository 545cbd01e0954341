import useLayout from '../../../hooks/session/useLayout.js';
import useSession from '../../../hooks/session/useSession.js';
import FleetCardList from './FleetCardList.jsx';
import FleetTable from './FleetTable.jsx';

export default function RentalsScreen(props) {
  const {isWide} = useLayout();
  const {isOnline} = useSession();
  return isWide && isOnline ? (
    <FleetTable {...props} />
  ) : (
    <FleetCardList {...props} />
  );
}
