import { communityRoutes } from '@hair/core/community';
import { useNav } from '../../services/navigation';
import { Button, EmptyState } from '../../ui';
import { PagedScreen } from '../../widgets/community/PagedScreen';
import { usePages } from '../../widgets/community/queries';
import { PostCard } from './PostCard';

export default function MyPostsScreen() {
  const nav = useNav();
  return (
    <PagedScreen
      title="My posts"
      pages={usePages(communityRoutes.myPosts)}
      renderItem={(post) => <PostCard post={post} newReplies={post.newReplies} />}
      empty={
        <EmptyState title="You haven’t posted yet" message="Your posts gather here, with new replies on top.">
          <Button label="New post" onPress={() => nav.navigate('NewPost')} />
        </EmptyState>
      }
    />
  );
}
