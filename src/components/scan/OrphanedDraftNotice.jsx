import OrphanedDraftCard from './OrphanedDraftCard.jsx';
import useOrphanedDrafts from './useOrphanedDrafts.js';

/** Shows the user's unconfirmed scans on the order `id` once it no longer accepts them. */
export default function OrphanedDraftNotice({collection, id}) {
  const draft = useOrphanedDrafts(collection).find(({refId}) => refId === id);
  return draft ? <OrphanedDraftCard draft={draft} /> : null;
}
