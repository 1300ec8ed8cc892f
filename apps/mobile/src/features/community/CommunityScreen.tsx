import { communityRoutes, type FeedFilter } from '@hair/core/community';
import { count } from '@hair/core/text';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import MessageCircle from '@lucide/icons/icons/message-circle';
import SearchX from '@lucide/icons/icons/search-x';
import { useDeferredValue, useReducer } from 'react';
import { useService } from '../../services/account';
import { useObserved } from '../../services/app';
import { useNav } from '../../services/navigation';
import { Button, Card, EmptyState, Icon, Row, RowText, TextButton } from '../../ui';
import { PagedScreen } from '../../widgets/community/PagedScreen';
import { usePages } from '../../widgets/community/queries';
import { FeedFilters } from './FeedFilters';
import { PostCard } from './PostCard';
import { useStanding } from './standing';
import { draftService } from './writing/draft';

const NO_MATCH = {
  icon: SearchX,
  title: 'No posts match',
  message: 'Try fewer words or another filter, or ask about it yourself.',
};
const NO_POSTS = {
  title: 'Start the conversation',
  message: 'Ask a question or share a wash day win. Someone with hair like yours is wondering too.',
};

export default function CommunityScreen() {
  const nav = useNav();
  const hasDraft = useObserved(useService(draftService).exists);
  const [filter, changeFilter] = useReducer(
    (old: FeedFilter, changes: FeedFilter) => ({ ...old, ...changes }),
    {},
  );
  // The chip answers at once, and the list follows.
  const pages = usePages(communityRoutes.feed, useDeferredValue(filter));

  return (
    <PagedScreen
      title="Community"
      action={<TextButton label="My posts" onPress={() => nav.navigate('MyPosts')} />}
      pages={pages}
      renderItem={(post) => <PostCard post={post} />}
      empty={<EmptyState {...(Object.values(filter).some(Boolean) ? NO_MATCH : NO_POSTS)} />}
      end={<TextButton label="Community rules" onPress={() => nav.navigate('CommunityRules')} />}
      footer={
        <Button
          label={hasDraft ? 'Continue your draft' : 'New post'}
          onPress={() => nav.navigate('NewPost')}
        />
      }
    >
      <NewReplies />
      <FeedFilters filter={filter} onChange={changeFilter} />
    </PagedScreen>
  );
}

function NewReplies() {
  const nav = useNav();
  const newReplies = useStanding()?.newReplies;
  if (!newReplies) return null;
  return (
    <Card hero onPress={() => nav.navigate('MyPosts')}>
      <Row>
        <Icon shape={MessageCircle} color="gold" />
        <RowText color="onHero" title={`You have ${count(newReplies, 'new reply', 'new replies')}`} />
        <Icon shape={ChevronRight} color="onHero" />
      </Row>
    </Card>
  );
}
