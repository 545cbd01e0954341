import {mapValues, pick} from 'es-toolkit';
import {listEscapedTexts} from '../../csv/formulaEscaping.js';
import {loadRecordsById} from '../../records/references.js';

/** Returns the partners of document `headers` by id, with their current names, by which accounting products match them. */
export async function loadPartnersById(db, partnerRepository, headers) {
  const partnersById = await loadRecordsById(
    db,
    partnerRepository,
    headers.map(({partnerId}) => partnerId),
  );
  return mapValues(partnersById, partner =>
    pick(partner, ['name', 'email', 'address']),
  );
}

/** Returns the partner names of `headers` that their files escape. */
export async function findEscapedNames(db, {partnerRepository}, headers) {
  const partnersById = partnerRepository
    ? await loadPartnersById(db, partnerRepository, headers)
    : {};
  return listEscapedTexts(
    Object.values(partnersById)
      .map(({name}) => name)
      .sort(),
  );
}
