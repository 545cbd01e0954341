import {updateRecord} from '../../records/saveRecords.js';
import {companyRepository} from '../company/repository.js';
import {itemRepository} from '../items/repository.js';

// A record has at most one image, stored under the record's id. `timestampField` is the record's field
// that tells devices when the image changed.
export const IMAGE_KINDS = {
  photo: {
    table: 'item_photos',
    repository: itemRepository,
    maxSide: 1280,
    timestampField: 'photoUpdatedAt',
  },
  logo: {
    table: 'company_logos',
    repository: companyRepository,
    maxSide: 720,
    keepsPng: true,
  },
};

/** Returns `{mediaType, content}`, or undefined when the record `id` has no image. */
export function findImage(db, {table}, id, size) {
  return db(table)
    .where({id})
    .first('mediaType', {
      content: size === 'thumbnail' ? 'thumbnail' : 'content',
    });
}

export async function findLogoDataUrl(db, companyId) {
  const logo = await findImage(db, IMAGE_KINDS.logo, companyId);
  return (
    logo && `data:${logo.mediaType};base64,${logo.content.toString('base64')}`
  );
}

/** Stores the `scaleImage` result `image` for the record `id`. Null removes its image. */
export async function replaceImage(
  trx,
  user,
  {table, repository, timestampField},
  id,
  image,
) {
  const record = await repository.getById(trx, id, {lock: true});
  await trx(table).where({id}).delete();
  if (image) {
    await trx(table).insert({id, ...image});
  }
  if (timestampField && (image || record[timestampField])) {
    await updateRecord(trx, user, repository, record, {
      [timestampField]: image && new Date().toISOString(),
    });
  }
}
