import {updateRecord} from '../../../records/saveRecords.js';
import {binRepository} from './repository.js';

export default {
  /** Restores the deleted bins that late work used. The posting state lacks their versions, so they are read again. */
  async writeRecords(trx, {postings}) {
    const revisions = postings.flatMap(posting =>
      posting.revisions.filter(({collection}) => collection === 'bins'),
    );
    for (const {id, after, user} of revisions) {
      const bin = await binRepository.getById(trx, id, {lock: true});
      await updateRecord(trx, user, binRepository, bin, {
        deleted: after.deleted,
      });
    }
  },
};
