import {v5 as createNameBasedUuid} from 'uuid';

/** The id under which a discarded transaction is posted. It is derived, so that it posts once. */
export const getRepostId = txnId =>
  createNameBasedUuid(`repost:${txnId}`, createNameBasedUuid.URL);
