import { dayOf, formatDay, formatTimeOfDay } from '@hair/core/calendar';
import { DELETED_MEMBER, moderationRoutes, type LogEntry } from '@hair/core/community';
import { useNav } from '../../services/navigation';
import { Card, EmptyState, Row, RowText, Text } from '../../ui';
import { PagedScreen } from '../../widgets/community/PagedScreen';
import { usePages } from '../../widgets/community/queries';

function describe({ action, kind, moderator, member }: LogEntry): string {
  const her = member ?? `a ${DELETED_MEMBER}`;
  const writing = `${her}’s ${kind === 'posts' ? 'post' : 'reply'}`;
  const deeds = {
    hide: `hid ${writing}`,
    dismiss: `dismissed the case on ${writing}`,
    restore: `restored ${writing}`,
    suspend: `suspended ${her}`,
    lift: `lifted ${her}’s suspension`,
  };
  return `${moderator ?? 'A former moderator'} ${deeds[action]}`;
}

const formatInstant = (instant: number) =>
  `${formatDay(dayOf(instant))} at ${formatTimeOfDay(new Date(instant).toTimeString().slice(0, 5))}`;

export default function LogScreen() {
  const nav = useNav();
  return (
    <PagedScreen
      title="Moderation log"
      pages={usePages(moderationRoutes.log)}
      renderItem={(entry) => {
        const { post } = entry;
        return (
          <Card onPress={post ? () => nav.navigate('Post', { id: post.id }) : undefined}>
            <Row>
              <RowText title={describe(entry)} detail={formatInstant(entry.createdAt)} />
            </Row>
            {Boolean(post?.title) && (
              <Text variant="label" color="accent">
                {post?.title}
              </Text>
            )}
          </Card>
        );
      }}
      empty={
        <EmptyState
          title="Nothing yet"
          message="Every moderator’s action is recorded here, with who and when."
        />
      }
    />
  );
}
