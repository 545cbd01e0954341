import useResource from '../../hooks/records/useResource.js';
import usePollingInterval from '../../hooks/session/usePollingInterval.js';
import Screen from '../layout/Screen.jsx';
import RecordQueryStatus from './RecordQueryStatus.jsx';

/** Renders `children(record)` once `url` has loaded, and a screen with its loading or error state before. */
export default function RecordLoader({
  title,
  url,
  params,
  keepOffline,
  skipsCache,
  isPolled,
  children,
}) {
  const query = useResource(url, {
    params,
    keepOffline,
    skipsCache,
    pollingInterval: usePollingInterval(isPolled),
  });
  return query.data ? (
    children(query.data)
  ) : (
    <Screen title={title}>
      <RecordQueryStatus query={query} />
    </Screen>
  );
}
