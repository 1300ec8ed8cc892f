import { useEffect, useState } from 'react';
import { useMember, useService } from '../../../services/account';
import { useObserved } from '../../../services/app';
import { submitter, useZodForm } from '../../../services/forms';
import { useNav } from '../../../services/navigation';
import { useProfile } from '../../../services/records';
import { FormButton, Loading, Notice, Row, Screen, TextButton, useFeedback } from '../../../ui';
import { useInvalidate } from '../../../widgets/community/queries';
import { draftService } from './draft';
import { PostFields, postFormSchema } from './PostFields';
import { useOpenDraft, type OpenedDraft, type Seed } from './useOpenDraft';
import { useWritingGate } from './useWritingGate';

export default function NewPostScreen(seed: Seed) {
  const opened = useOpenDraft(seed);
  if (opened) return <Composer {...opened} />;
  return (
    <Screen title="New post">
      <Loading />
    </Screen>
  );
}

function Composer(opened: OpenedDraft) {
  const nav = useNav();
  const draft = useService(draftService);
  const { displayName } = useMember();
  const { curlPattern } = useProfile();
  const { confirm, fail } = useFeedback();
  const { mayWrite, gate } = useWritingGate();
  const invalidate = useInvalidate();
  const form = useZodForm(postFormSchema, opened.values);
  const hasDraft = useObserved(draft.exists);
  const [published, setPublished] = useState(opened.published);
  if (published && !hasDraft) setPublished(false);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values, name }) {
          if (name === 'photos') draft.keepPhotos(values.photos).catch(fail);
          draft.keepText(values).catch(fail);
        },
      }),
    [form, draft, fail],
  );

  const submit = submitter(form, async (values) => {
    if (!(await mayWrite())) return;
    const id = await draft.publish({ ...values, curlPattern });
    void invalidate();
    // Photos can take a while, and she may have gone elsewhere.
    if (nav.isFocused()) nav.replace('Post', { id });
  });

  async function discard() {
    if (!(await confirm({ title: 'Discard this draft?', confirm: 'Discard', destructive: true }))) return;
    form.reset({ topic: form.getValues('topic'), title: '', body: '', photos: [] });
    await draft.discard();
  }

  return (
    <Screen
      title="New post"
      subtitle={`As ${displayName} · ${curlPattern}. Your draft stays on this device until you post.`}
      action={hasDraft && <TextButton label="Discard draft" onPress={discard} />}
      footer={
        <FormButton control={form.control} label={published ? 'Update post' : 'Post'} onPress={submit} />
      }
    >
      {published && (
        <Notice
          tone="good"
          title="This was posted after all"
          message="Any change that you make here updates that post. To write another, discard this draft."
        />
      )}
      <PostFields form={form} />
      <Row>
        <TextButton label="Community rules" onPress={() => nav.navigate('CommunityRules')} />
      </Row>
      {gate}
    </Screen>
  );
}
