import { TOPIC_NAMES, type ListedPost } from '@hair/core/community';
import { count } from '@hair/core/text';
import BadgeCheck from '@lucide/icons/icons/badge-check';
import MessageCircle from '@lucide/icons/icons/message-circle';
import { memo } from 'react';
import { useNav } from '../../services/navigation';
import { Badge, Card, Row, Stack, Text } from '../../ui';
import { Byline } from '../../widgets/community/Byline';
import { PostThumbnails } from '../../widgets/community/PostImages';
import { useInvalidate } from '../../widgets/community/queries';
import { Erased, Fact, StatusBadge } from './marks';

export const PostCard = memo(function PostCard({
  post,
  newReplies = 0,
}: {
  post: ListedPost;
  newReplies?: number;
}) {
  const nav = useNav();
  const invalidate = useInvalidate();
  const { id, title, body, replyCount } = post;
  return (
    <Card onPress={() => nav.navigate('Post', { id })}>
      <Stack>
        <Byline writing={post}>
          <Badge label={TOPIC_NAMES[post.topic]} />
        </Byline>
        {body === '' ? (
          <Erased />
        ) : (
          <Stack gap={4}>
            <Text variant="heading">{title}</Text>
            <Text color="quiet" numberOfLines={3}>
              {body.replace(/\s+/g, ' ')}
            </Text>
          </Stack>
        )}
        <PostThumbnails images={post.images} renew={invalidate} />
        <Row wrap>
          <Fact
            icon={MessageCircle}
            color="quiet"
            label={replyCount === 0 ? 'No replies yet' : count(replyCount, 'reply', 'replies')}
          />
          {post.answered && <Fact icon={BadgeCheck} color="good" label="Has a helpful reply" />}
          {newReplies > 0 && <Badge tone="good" label={`${newReplies} new`} />}
          <StatusBadge status={post.status} />
        </Row>
      </Stack>
    </Card>
  );
});
