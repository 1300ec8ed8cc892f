import { DECISIONS_FOR, REPORT_REASON_NAMES, REPORT_REASONS, type Case } from '@hair/core/community';
import { count } from '@hair/core/text';
import { useNav } from '../../services/navigation';
import { Badge, Button, Card, Divider, Notice, Row, Stack, Text, TextButton } from '../../ui';
import { Byline, nameOf } from '../../widgets/community/Byline';
import { PostImages } from '../../widgets/community/PostImages';
import { useInvalidate } from '../../widgets/community/queries';
import { DECISION_WORDS, useModeration } from '../../widgets/community/useModeration';

const STILL_VISIBLE = { label: 'Still visible', tone: 'neutral' } as const;
const STATUSES = {
  visible: STILL_VISIBLE,
  reported: STILL_VISIBLE,
  held: { label: 'Hidden until reviewed', tone: 'caution' },
  hidden: { label: 'Hidden', tone: 'avoid' },
} as const;

export function CaseCard({ item }: { item: Case }) {
  const nav = useNav();
  const invalidate = useInvalidate();
  const { decide, suspend } = useModeration(item.kind, item);
  const isPost = item.kind === 'posts';
  return (
    <Card role="article">
      <Byline writing={item}>
        <Badge {...STATUSES[item.status]} />
      </Byline>
      <Text variant={isPost ? 'heading' : 'label'} color={isPost ? 'text' : 'quiet'} level={2}>
        {isPost ? item.title : `A reply to “${item.title}”`}
      </Text>
      <Text selectable>{item.body}</Text>
      <PostImages images={item.images} renew={invalidate} />
      <Row wrap gap={0} style={{ columnGap: 20 }}>
        <TextButton label="Open the post" onPress={() => nav.navigate('Post', { id: item.postId })} />
        {item.authorSuspended ? (
          <Badge tone="avoid" label="Author suspended" />
        ) : (
          item.author && !item.mine && <TextButton label={`Suspend ${nameOf(item)}`} onPress={suspend} />
        )}
      </Row>
      <Divider />
      <Grounds {...item} />
      <Row wrap gap={8}>
        {DECISIONS_FOR[item.status].map((decision) => (
          <Button
            key={decision}
            grow
            size="small"
            variant={decision === 'hide' ? 'danger' : 'soft'}
            label={DECISION_WORDS[decision].label}
            onPress={() => decide(decision)}
          />
        ))}
      </Row>
    </Card>
  );
}

/** Why it is here. */
function Grounds({ reports, reportedAs, blockedWord, cleared }: Case) {
  const reasons = REPORT_REASONS.flatMap((reason) => {
    const times = reports.filter((report) => report.reason === reason).length;
    return times === 0 ? [] : [`${REPORT_REASON_NAMES[reason]} (${times})`];
  });
  return (
    <Stack gap={4} style={{ marginVertical: 4 }}>
      {blockedWord !== null && (
        <Text variant="strong">Blocked word in the text or name: “{blockedWord}”</Text>
      )}
      <Text variant="strong">{reports.length === 0 ? 'No reports' : count(reports.length, 'report')}</Text>
      {reasons.length > 0 && <Text variant="small">{reasons.join(' · ')}</Text>}
      {reports.map(
        ({ note }, index) =>
          note !== '' && (
            <Text key={index} variant="small" color="quiet">
              “{note}”
            </Text>
          ),
      )}
      {reportedAs.map((wording) => (
        <Notice key={wording} tone="caution" title="Before an edit, it said" message={wording} />
      ))}
      {cleared && (
        <Text variant="small" color="good">
          A moderator cleared this before, and it hasn’t been edited since.
        </Text>
      )}
    </Stack>
  );
}
