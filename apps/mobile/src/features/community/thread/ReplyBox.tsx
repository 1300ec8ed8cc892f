import { isRefusal, newId } from '@hair/client';
import type { Thread } from '@hair/client/community';
import { communityRoutes, replyTextSchema } from '@hair/core/community';
import SendHorizontal from '@lucide/icons/icons/send-horizontal';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount } from '../../../services/account';
import { submitter, useZodForm } from '../../../services/forms';
import { useProfile } from '../../../services/records';
import { FieldError, FormText, IconButton, themed, useFeedback } from '../../../ui';
import { useInvalidate } from '../../../widgets/community/queries';
import { Suspended } from '../Contact';
import { useStanding } from '../standing';
import { useWritingGate } from '../writing/useWritingGate';

const CHARACTERS_A_LINE = 34;

/** The box grows with her reply, and still leaves room for the thread above the keyboard. */
function linesFor(body: string): number {
  const lines = body
    .split('\n')
    .reduce((sum, line) => sum + 1 + Math.floor(line.length / CHARACTERS_A_LINE), 0);
  return Math.min(5, Math.max(2, lines));
}

/** Keeps what she types on the device, with the id that makes a second attempt harmless. */
export function ReplyBox({
  thread: { post, replies },
  onSent,
}: {
  thread: Thread;
  onSent: () => Promise<void>;
}) {
  const styles = useStyles();
  const account = useAccount();
  const { curlPattern } = useProfile();
  const { fail, toast } = useFeedback();
  const { mayWrite, gate } = useWritingGate();
  const standing = useStanding();
  const invalidate = useInvalidate();
  const draft = account.value<{ id: string; body: string }>(`reply-draft:${post.id}`);

  const form = useZodForm(replyTextSchema, { body: draft.get()?.body ?? '' });
  const { control, reset } = form;
  const { errors, isSubmitting } = form.formState;
  const body = useWatch({ control, name: 'body' });

  useEffect(() => {
    if (body === (draft.get()?.body ?? '')) return;
    draft.set(body === '' ? undefined : { id: draft.get()?.id ?? newId(), body }).catch(fail);
  }, [body, draft, fail]);

  // An attempt that seemed to fail may have arrived all the same.
  useEffect(() => {
    const unsent = draft.get();
    if (replies.some((reply) => reply.id === unsent?.id && reply.body === unsent.body.trim()))
      reset({ body: '' });
  }, [replies, draft, reset]);

  const send = submitter(form, async (text) => {
    if (!(await mayWrite())) return;
    const params = { id: draft.get()?.id ?? newId() };
    await account.api
      .call(communityRoutes.saveReply, { params, body: { ...text, postId: post.id, curlPattern } })
      .catch(async (error: unknown) => {
        // An earlier attempt may have arrived and been deleted since, which uses up its id.
        if (isRefusal(error, 'not_found')) await draft.set({ id: newId(), body });
        throw error;
      });
    reset({ body: '' });
    toast('Reply sent.');
    void invalidate();
    void onSent();
  });

  if (standing?.suspended) return <Suspended contactEmail={standing.contactEmail} />;
  if (post.status !== 'visible') return null;
  return (
    <>
      <FieldError message={errors.root?.message} />
      <FormText
        hideLabel
        control={control}
        name="body"
        label="Your reply"
        placeholder="Write a reply"
        lines={linesFor(body)}
        readOnly={isSubmitting}
        trailing={
          <IconButton
            label="Send reply"
            icon={SendHorizontal}
            color="onPrimary"
            disabled={isSubmitting}
            onPress={send}
            style={styles.send}
          />
        }
      />
      {gate}
    </>
  );
}

const useStyles = themed(({ colors }) => ({
  send: {
    alignSelf: 'flex-end',
    margin: 12,
    marginLeft: 0,
    borderRadius: 22,
    backgroundColor: colors.primary,
  },
}));
