import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    /** `photoId` is a photo on this device that the post takes as its first image. */
    NewPost: { topic?: string; title?: string; photoId?: string } | undefined;
    Post: { id: string };
    EditPost: { id: string };
    MyPosts: undefined;
    BlockedMembers: undefined;
    CommunityRules: undefined;
  }
}

export const community: Feature = {
  screens: {
    Community: { path: 'community', title: 'Community', load: () => import('./CommunityScreen') },
    NewPost: { path: 'community/new', title: 'New post', load: () => import('./writing/NewPostScreen') },
    Post: { path: 'community/posts/:id', title: 'Post', load: () => import('./thread/PostScreen') },
    EditPost: {
      path: 'community/posts/:id/edit',
      title: 'Edit post',
      load: () => import('./writing/EditPostScreen'),
    },
    MyPosts: { path: 'community/mine', title: 'My posts', load: () => import('./MyPostsScreen') },
    BlockedMembers: {
      path: 'community/blocked',
      title: 'Blocked members',
      load: () => import('./BlockedMembersScreen'),
    },
    CommunityRules: {
      path: 'community/rules',
      title: 'Community rules',
      load: () => import('./RulesScreen'),
    },
  },
};
