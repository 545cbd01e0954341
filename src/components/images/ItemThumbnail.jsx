import i18n from '../../locales/i18n.js';
import StoredImage from './StoredImage.jsx';

/** Returns the StoredImage props of an item's photo. */
export function getPhotoProps({id, name, photoUpdatedAt = null}) {
  return {
    url: `/items/${id}/photo`,
    updatedAt: photoUpdatedAt,
    label: i18n.t('items:photoOf', {name}),
  };
}

export default function ItemThumbnail({item, side}) {
  return item.photoUpdatedAt ? (
    <StoredImage
      {...getPhotoProps(item)}
      size="thumbnail"
      style={{width: side, height: side}}
    />
  ) : null;
}
