import { communityIdSchema, TOPIC_NAMES, type ListedPost, type Reply } from '@hair/core/community';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import { useCallback, useState } from 'react';
import { Badge, IconButton, Loading, Screen, Text, useGoBack } from '../../../ui';
import { ScreenFrame } from '../../../ui/Screen';
import { Byline } from '../../../widgets/community/Byline';
import { PostImages } from '../../../widgets/community/PostImages';
import { useListedPost } from '../../../widgets/community/queries';
import { Erased, StatusNotice } from '../marks';
import { OutOfDate } from '../../../widgets/RemoteFailure';
import { NoPost, PostPending } from '../NoPost';
import { OptionsSheet, type Outcome, type Subject } from './OptionsSheet';
import { ReplyBox } from './ReplyBox';
import { ReplyCard } from './ReplyCard';
import { ReplyList } from './ReplyList';
import { useThread } from './useThread';

export default function PostScreen({ id }: { id: string }) {
  return communityIdSchema.safeParse(id).success ? <OpenPost key={id} id={id} /> : <NoPost />;
}

const PostHeading = ({ post }: { post: ListedPost }) => (
  <>
    <Byline writing={post}>
      <Badge label={TOPIC_NAMES[post.topic]} />
    </Byline>
    <Text variant="title" level={1}>
      {post.title || 'Erased post'}
    </Text>
  </>
);

/** What she tapped shows at once, however weak the signal. */
function Arriving({ id }: { id: string }) {
  const listed = useListedPost(id);
  return (
    <Screen>
      {listed && <PostHeading post={listed} />}
      <Loading />
    </Screen>
  );
}

function OpenPost({ id }: { id: string }) {
  const goBack = useGoBack();
  const { thread, error, refresh, reload } = useThread(id);
  const [subject, setSubject] = useState<Subject>();
  const [jumping, setJumping] = useState(false);
  const openOptions = useCallback((writing: Reply) => setSubject({ kind: 'replies', writing }), []);
  if (!thread) return error ? <PostPending error={error} onRetry={refresh} /> : <Arriving id={id} />;
  const { post, replies } = thread;

  function closeOptions(outcome?: Outcome) {
    setSubject(undefined);
    if (!outcome) return;
    if (outcome !== 'changed' && subject?.kind === 'posts') goBack();
    else if (outcome === 'blocked') reload();
    else void refresh();
  }

  return (
    <>
      <ScreenFrame
        action={
          <IconButton
            label="Post options"
            icon={Ellipsis}
            onPress={() => setSubject({ kind: 'posts', writing: post })}
          />
        }
        footer={<ReplyBox thread={thread} onSent={() => refresh().then(() => setJumping(true))} />}
      >
        <ReplyList
          replies={replies}
          jumping={jumping}
          setJumping={setJumping}
          renderReply={(reply) => (
            <ReplyCard reply={reply} onHerPost={post.mine} onOptions={openOptions} onChanged={refresh} />
          )}
          empty={
            <Text color="quiet">
              {post.mine
                ? 'Replies show up here as they arrive.'
                : 'Been there? Tell her what worked for you.'}
            </Text>
          }
        >
          {error !== undefined && <OutOfDate what="The community" error={error} onRetry={refresh} />}
          <StatusNotice status={post.status} />
          <PostHeading post={post} />
          {post.body === '' ? <Erased /> : <Text selectable>{post.body}</Text>}
          <PostImages images={post.images} renew={refresh} />
        </ReplyList>
      </ScreenFrame>
      {subject && <OptionsSheet {...subject} postId={post.id} onClose={closeOptions} />}
    </>
  );
}
