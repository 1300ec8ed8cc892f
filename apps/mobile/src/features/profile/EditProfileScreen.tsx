import { PROFILE_ID } from '@hair/core/profile';
import { useState } from 'react';
import { useAccount } from '../../services/account';
import { changedFields, useLeaveGuard } from '../../services/forms';
import type { Routes } from '../../services/navigation';
import { useProfile } from '../../services/records';
import { useGoBack } from '../../ui';
import type { Answers } from './answers';
import { QuestionPage } from './QuestionPage';
import { QUESTIONS } from './questions';

export default function EditProfileScreen({ part }: Routes['EditProfile']) {
  const { records } = useAccount();
  const profile = useProfile();
  const goBack = useGoBack();
  const [edits, setEdits] = useState<Partial<Answers>>({});
  const changes = changedFields(profile, edits);
  const release = useLeaveGuard(Object.keys(changes).length > 0);

  async function save() {
    await records.update('profile', PROFILE_ID, changes);
    release();
    goBack();
  }

  return (
    <QuestionPage
      question={QUESTIONS.find((question) => question.part === part) ?? QUESTIONS[0]}
      answers={{ ...profile, ...edits }}
      onChange={(more) => setEdits({ ...edits, ...more })}
      submitLabel="Save"
      onSubmit={save}
    />
  );
}
