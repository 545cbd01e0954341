import {useState, useSyncExternalStore} from 'react';
import Card from '../../../src/components/base/Card.jsx';
import FilterChips from '../../../src/components/base/FilterChips.jsx';

const NETWORK_OPTIONS = [
  {value: false, label: 'Online'},
  {value: true, label: 'Offline'},
];

const PERMISSION_OPTIONS = [
  {value: 'undetermined', label: 'Not asked'},
  {value: 'granted', label: 'Granted'},
  {value: 'denied', label: 'Refused'},
];

export default function DeviceTab({fakes: {network, camera}}) {
  const [isOffline, setIsOffline] = useState(network.isOffline);
  const permission = useSyncExternalStore(
    camera.camera.watchPermission,
    camera.getPermission,
  );
  return (
    <>
      <Card
        title="Connection"
        subtitle="Offline, the app cannot reach its server. The printer still works.">
        <FilterChips
          options={NETWORK_OPTIONS}
          value={isOffline}
          onChange={value => {
            network.setOffline(value);
            setIsOffline(value);
          }}
        />
      </Card>
      <Card
        title="Camera permission"
        subtitle="While the app's camera is open, it receives this panel's single scans.">
        <FilterChips
          options={PERMISSION_OPTIONS}
          value={permission}
          onChange={camera.setPermission}
        />
      </Card>
    </>
  );
}
