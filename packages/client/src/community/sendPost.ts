import { communityRoutes, type PostText } from '@hair/core/community';
import { PHOTO_TYPE } from '@hair/core/photos';
import type { CurlPattern } from '@hair/core/profile';
import type { PhotoData } from '../photos';
import type { Api } from '../types';

export type NewImage = Pick<PhotoData, 'id' | 'bytes'>;

export interface OutgoingPost extends PostText {
  curlPattern: CurlPattern;
  /** Of the images that the post already has, those that stay. */
  keptImageIds?: readonly string[];
  photos: readonly NewImage[];
}

/** Gives the function that publishes or edits a post. After a failed upload it resumes with that photo. */
export function createPostSender(api: Api) {
  const uploaded = new Set<string>();

  return async (id: string, { photos, keptImageIds = [], ...text }: OutgoingPost): Promise<void> => {
    for (const { id: imageId, bytes } of photos) {
      if (uploaded.has(id + imageId)) continue;
      await api.upload(communityRoutes.uploadImage, { params: { id, imageId } }, { bytes, type: PHOTO_TYPE });
      uploaded.add(id + imageId);
    }
    uploaded.clear();
    const imageIds = [...keptImageIds, ...photos.map((photo) => photo.id)];
    await api.call(communityRoutes.savePost, { params: { id }, body: { ...text, imageIds } });
  };
}
