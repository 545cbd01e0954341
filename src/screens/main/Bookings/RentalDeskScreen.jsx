import useLayout from '../../../hooks/session/useLayout.js';
import useSession from '../../../hooks/session/useSession.js';
import FleetTimeline from './FleetTimeline.jsx';
import RentalDayScreen from './RentalDayScreen.jsx';

export default function RentalDeskScreen(props) {
  const {isWide} = useLayout();
  const {isOnline} = useSession();
  return isWide && isOnline ? (
    <FleetTimeline />
  ) : (
    <RentalDayScreen {...props} />
  );
}
