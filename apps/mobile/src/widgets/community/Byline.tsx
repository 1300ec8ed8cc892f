import { DELETED_MEMBER, formatAge, type Writing } from '@hair/core/community';
import UserRound from '@lucide/icons/icons/user-round';
import type { ReactNode } from 'react';
import { useTime } from '../../services/time';
import { Box, Icon, Row, Stack, Text, themed, useTextScale } from '../../ui';
import { CurlDrawing } from '../CurlDrawing';

export const nameOf = ({ author }: Pick<Writing, 'author'>): string => author?.displayName ?? DELETED_MEMBER;

interface Props {
  writing: Pick<Writing, 'author' | 'mine' | 'createdAt' | 'editedAt'>;
  /** At the far end of the line. */
  children?: ReactNode;
}

/** Who wrote a post or reply, and when. Her curl pattern is her picture. */
export function Byline({ writing, children }: Props) {
  const styles = useStyles();
  const { author, mine, createdAt, editedAt } = writing;
  const age = useTime((now) => formatAge(createdAt, now));
  return (
    <Row wrap spread gap={8}>
      <Row style={[styles.who, { flexBasis: 170 * useTextScale() }]}>
        <Box style={[styles.avatar, mine && styles.own]}>
          {author ? (
            <CurlDrawing pattern={author.curlPattern} height={84} color={mine ? 'gold' : 'primary'} />
          ) : (
            <Icon shape={UserRound} color="quiet" />
          )}
        </Box>
        <Stack grow gap={0}>
          <Text variant={author ? 'strong' : 'body'} color={author ? 'text' : 'quiet'}>
            {nameOf(writing)}
          </Text>
          <Text variant="small" color="quiet">
            {[author?.curlPattern, age, editedAt !== null && 'Edited'].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      </Row>
      {children}
    </Row>
  );
}

const useStyles = themed(({ colors }) => ({
  who: { flexGrow: 1, flexShrink: 1 },
  // A close-up, cropped by the disc. Drawn whole at this size, a tight coil is a smudge.
  avatar: {
    overflow: 'hidden',
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.soft,
  },
  own: { backgroundColor: colors.hero },
}));
