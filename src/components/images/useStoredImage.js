import {api} from '../../redux/api.js';

/**
 * Returns the data URL of the image at the API path `url`, or a falsy value. `updatedAt` is null when
 * the record has no image, and undefined when the record does not say.
 */
export default function useStoredImage({url, updatedAt, size}) {
  return api.useGetImageQuery(
    {url, updatedAt, size},
    {skip: updatedAt === null, refetchOnMountOrArgChange: !updatedAt},
  ).currentData;
}
