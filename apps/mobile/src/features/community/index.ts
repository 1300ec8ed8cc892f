import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    /** `photoId` is a photo on this device that the post takes as its first image. */
    NewPost: { topic?: string; title?: string; photoId?: string } | undefined;
    BlockedMembers: undefined;
    CommunityRules: undefined;
  }
}

export const community: Feature = {
  screens: { Community: { path: 'community', title: 'Community', load: () => import('./CommunityScreen') } },
};
