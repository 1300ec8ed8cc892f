import { createPostSender } from '@hair/client/community';
import { communityIdSchema, communityRoutes, type Post } from '@hair/core/community';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../../services/account';
import { submitter, useLeaveGuard, useZodForm } from '../../../services/forms';
import { useProfile } from '../../../services/records';
import { Field, FormButton, Row, Screen, Stack, TextButton, useGoBack, useTextScale } from '../../../ui';
import { PostThumbnails } from '../../../widgets/community/PostImages';
import { useInvalidate } from '../../../widgets/community/queries';
import { NoPost, PostPending } from '../NoPost';
import { PostFields, postFormSchema } from './PostFields';

export default function EditPostScreen({ id }: { id: string }) {
  const { api } = useAccount();
  const isId = communityIdSchema.safeParse(id).success;
  const { data, error, refetch } = useQuery({
    queryKey: ['post-to-edit', id],
    queryFn: () => api.call(communityRoutes.thread, { params: { id }, query: {} }),
    enabled: isId,
    // The form must not open on what the post said last time.
    gcTime: 0,
  });
  if (data?.post.mine) return <Editor post={data.post} renew={refetch} />;
  return data || !isId ? <NoPost /> : <PostPending error={error} onRetry={refetch} />;
}

function Editor({ post, renew }: { post: Post; renew: () => unknown }) {
  const { api } = useAccount();
  const { curlPattern } = useProfile();
  const goBack = useGoBack();
  const textScale = useTextScale();
  const invalidate = useInvalidate();
  const [send] = useState(() => createPostSender(api));
  const [removed, setRemoved] = useState<string[]>([]);
  const kept = post.images.filter(({ id }) => !removed.includes(id));

  const form = useZodForm(postFormSchema, {
    topic: post.topic,
    title: post.title,
    body: post.body,
    photos: [],
  });
  const release = useLeaveGuard(form.formState.isDirty || removed.length > 0);
  const submit = submitter(form, async (values) => {
    await send(post.id, { ...values, curlPattern, keptImageIds: kept.map(({ id }) => id) });
    void invalidate();
    release();
    goBack();
  });

  return (
    <Screen title="Edit post" footer={<FormButton control={form.control} label="Save" onPress={submit} />}>
      <PostFields form={form} posted={kept.length}>
        {kept.length > 0 && (
          <Field label="Photos">
            <Row wrap top gap={8}>
              {kept.map((image, index) => (
                <Stack key={image.id} gap={0} style={{ width: '31%', minWidth: 72 * textScale }}>
                  <PostThumbnails images={[image]} renew={renew} />
                  <TextButton
                    label="Remove"
                    aria-label={`Remove posted photo ${index + 1}`}
                    onPress={() => setRemoved([...removed, image.id])}
                  />
                </Stack>
              ))}
            </Row>
          </Field>
        )}
      </PostFields>
    </Screen>
  );
}
