import { communityRoutes, type Reply } from '@hair/core/community';
import BadgeCheck from '@lucide/icons/icons/badge-check';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import { memo } from 'react';
import { Card, IconButton, Row, Stack, Text, TextButton, useTheme } from '../../../ui';
import { Byline, nameOf } from '../../../widgets/community/Byline';
import { useChange } from '../../../widgets/community/queries';
import { Erased, Fact, StatusNotice } from '../marks';

interface Props {
  reply: Reply;
  onHerPost: boolean;
  onOptions: (reply: Reply) => void;
  onChanged: () => Promise<void>;
}

export const ReplyCard = memo(function ReplyCard({ reply, onHerPost, onOptions, onChanged }: Props) {
  const { colors } = useTheme();
  const change = useChange();
  const { id, body, helpful } = reply;
  const mayMark = onHerPost && !reply.mine;

  async function toggleHelpful() {
    await change(communityRoutes.markHelpful, { params: { id }, body: { helpful: !helpful } });
    await onChanged();
  }

  return (
    <Card role="article" style={helpful && { borderColor: colors.good }}>
      <Row top gap={4}>
        <Stack grow>
          <Byline writing={reply} />
        </Stack>
        <IconButton
          label={`Options for ${reply.mine ? 'your' : `${nameOf(reply)}’s`} reply`}
          icon={Ellipsis}
          color="quiet"
          onPress={() => onOptions(reply)}
        />
      </Row>
      <StatusNotice status={reply.status} />
      {body === '' ? <Erased /> : <Text selectable>{body}</Text>}
      {(helpful || mayMark) && (
        <Row wrap spread gap={4}>
          {helpful && <Fact icon={BadgeCheck} color="good" label="Marked helpful" />}
          {mayMark && (
            <TextButton
              icon={helpful ? undefined : BadgeCheck}
              label={helpful ? 'Remove mark' : 'Mark helpful'}
              onPress={toggleHelpful}
              style={{ marginVertical: -8 }}
            />
          )}
        </Row>
      )}
    </Card>
  );
});
