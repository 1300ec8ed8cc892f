import {
  communityRoutes,
  DECISIONS_FOR,
  replyTextSchema,
  type Target,
  type Writing,
} from '@hair/core/community';
import Ban from '@lucide/icons/icons/ban';
import Flag from '@lucide/icons/icons/flag';
import PenOff from '@lucide/icons/icons/pen-off';
import Pencil from '@lucide/icons/icons/pencil';
import Shield from '@lucide/icons/icons/shield';
import Trash from '@lucide/icons/icons/trash';
import { useState } from 'react';
import { useMember } from '../../../services/account';
import { submitter, useZodForm } from '../../../services/forms';
import { useNav } from '../../../services/navigation';
import { useProfile } from '../../../services/records';
import { FormButton, FormText, ListRow, RowGroup, Sheet, useFeedback } from '../../../ui';
import { nameOf } from '../../../widgets/community/Byline';
import { useChange } from '../../../widgets/community/queries';
import { DECISION_WORDS, useModeration } from '../../../widgets/community/useModeration';
import { ReportForm, useReportForm } from './ReportForm';

export interface Subject {
  kind: Target['kind'];
  writing: Writing;
}

export type Outcome = 'changed' | 'deleted' | 'blocked';

interface Props extends Subject {
  postId: string;
  onClose: (outcome?: Outcome) => void;
}

/** All that she can do with a post or reply. Its steps share one sheet, since iOS cannot swap two at once. */
export function OptionsSheet({ kind, writing, postId, onClose }: Props) {
  const nav = useNav();
  const change = useChange();
  const { role } = useMember();
  const { curlPattern } = useProfile();
  const { confirm, toast } = useFeedback();
  const [step, setStep] = useState<'menu' | 'report' | 'edit'>('menu');
  const params = { kind, id: writing.id };
  const noun = kind === 'posts' ? 'post' : 'reply';
  const name = nameOf(writing);

  const report = useReportForm();
  const form = useZodForm(replyTextSchema, { body: writing.body });
  const saveEdit = submitter(form, async (text) => {
    await change(communityRoutes.saveReply, { params, body: { ...text, postId, curlPattern } });
    onClose('changed');
  });

  function edit() {
    if (kind === 'replies') {
      setStep('edit');
    } else {
      onClose();
      nav.navigate('EditPost', { id: postId });
    }
  }

  async function remove() {
    const message =
      kind === 'posts' ? 'Its photos and replies go with it, for good.' : 'This can’t be undone.';
    if (!(await confirm({ title: `Delete your ${noun}?`, message, confirm: 'Delete', destructive: true })))
      return;
    await change(communityRoutes.remove, { params });
    toast(`Your ${noun} is deleted.`);
    onClose('deleted');
  }

  async function block() {
    const message =
      'You won’t see each other’s posts and replies, and her replies come off your posts. We won’t tell her. You can undo this in Me.';
    if (!(await confirm({ title: `Block ${name}?`, message, confirm: 'Block', destructive: true }))) return;
    await change(communityRoutes.block, { params });
    toast(`${name} is blocked.`);
    onClose('blocked');
  }

  async function dismiss() {
    const question = {
      title: 'Leave without saving?',
      confirm: 'Leave',
      cancel: 'Keep editing',
      destructive: true,
    };
    const untouched = form.getValues('body') === writing.body && !report.getValues('note');
    if (untouched || (await confirm(question))) onClose();
  }

  const titles = {
    menu: `${writing.mine ? 'Your' : 'This'} ${noun}`,
    report: `Report this ${noun}`,
    edit: 'Edit reply',
  };
  return (
    <Sheet
      title={titles[step]}
      onClose={() => void dismiss()}
      footer={step === 'edit' && <FormButton control={form.control} label="Save" onPress={saveEdit} />}
    >
      {step === 'edit' && (
        <FormText autoFocus hideLabel control={form.control} name="body" label="Reply" lines={6} />
      )}
      {step === 'report' && <ReportForm form={report} target={params} onSent={() => onClose('changed')} />}
      {step === 'menu' && writing.mine && (
        <RowGroup>
          {writing.status !== 'hidden' && <ListRow icon={Pencil} title={`Edit ${noun}`} onPress={edit} />}
          <ListRow danger icon={Trash} title={`Delete ${noun}`} onPress={remove} />
        </RowGroup>
      )}
      {step === 'menu' && !writing.mine && (
        <RowGroup>
          <ListRow icon={Flag} title={`Report ${noun}`} onPress={() => setStep('report')} />
          {writing.author && <ListRow danger icon={Ban} title={`Block ${name}`} onPress={block} />}
        </RowGroup>
      )}
      {step === 'menu' && role === 'moderator' && (
        <ModeratorOptions kind={kind} writing={writing} onDone={() => onClose('changed')} />
      )}
    </Sheet>
  );
}

function ModeratorOptions({ kind, writing, onDone }: Subject & { onDone: () => void }) {
  const { decide, suspend } = useModeration(kind, writing);
  return (
    <RowGroup>
      {DECISIONS_FOR[writing.status].map((decision) => (
        <ListRow
          key={decision}
          icon={Shield}
          title={DECISION_WORDS[decision].label}
          onPress={() => decide(decision).then(onDone)}
        />
      ))}
      {writing.author && !writing.mine && (
        <ListRow
          danger
          icon={PenOff}
          title={`Suspend ${nameOf(writing)}`}
          onPress={() => suspend().then(onDone)}
        />
      )}
    </RowGroup>
  );
}
