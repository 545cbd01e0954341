import {useState} from 'react';
import useWrite from '../../../hooks/records/useWrite.js';
import useStableCallback from '../../../hooks/session/useStableCallback.js';

// A bulk draft can write tens of thousands of order lines.
const DRAFT_TIMEOUT_MS = 120_000;

export function buildDraftRequest(list, selection) {
  return {
    url: '/planning/drafts',
    data: {list, ...selection},
    timeout: DRAFT_TIMEOUT_MS,
  };
}

/** Drafts suggestions of a planning `list`. `onDrafted(selection)` follows each success. */
export default function usePlanningDrafts(list, onDrafted) {
  const {runWrite, isWriting} = useWrite();
  const [result, setResult] = useState(null);
  const draftSuggestions = useStableCallback(selection =>
    runWrite(buildDraftRequest(list, selection), {
      onSuccess(body) {
        onDrafted?.(selection);
        setResult(body);
      },
    }),
  );
  return {
    draftSuggestions,
    isDrafting: isWriting,
    result,
    clearResult: () => setResult(null),
  };
}
