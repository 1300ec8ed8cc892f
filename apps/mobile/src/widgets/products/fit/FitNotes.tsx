import { fitNotes } from '@hair/core/fit';
import type { Label } from '@hair/core/labels';
import type { Profile } from '@hair/core/profile';
import type { Category } from '@hair/core/shelf';
import Eye from '@lucide/icons/icons/eye';
import Sparkles from '@lucide/icons/icons/sparkles';
import type { ReactNode } from 'react';
import { useProfile } from '../../../services/records';
import { Card, Icon, Row, RowText, Section } from '../../../ui';

const hairOf = ({ porosity, curlPattern }: Profile) =>
  porosity === 'unknown' ? `your ${curlPattern} hair` : `${porosity}-porosity ${curlPattern}`;

interface Props {
  label: Label;
  category: Category;
  /** Under the notes, for a control that changes them. */
  children?: ReactNode;
}

export function FitNotes({ label, category, children }: Props) {
  const profile = useProfile();
  const notes = fitNotes(label, profile, category);
  if (notes.length === 0 && !children) return null;
  return (
    <Section title={`For ${hairOf(profile)}`}>
      {notes.map(({ tone, title, text }) => (
        <Card key={title}>
          <Row top>
            {tone === 'helps' ? <Icon shape={Sparkles} color="good" /> : <Icon shape={Eye} color="caution" />}
            <RowText title={title} detail={text} />
          </Row>
        </Card>
      ))}
      {children}
    </Section>
  );
}
