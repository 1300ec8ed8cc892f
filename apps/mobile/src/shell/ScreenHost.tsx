import Lock from '@lucide/icons/icons/lock';
import { memo, type ReactNode } from 'react';
import { useMember } from '../services/account';
import { useLazy } from '../services/lazy';
import { EmptyState, Loading, Screen } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';
import type { ShellScreen } from './screens';

interface Props {
  screen: ShellScreen;
  params?: object;
}

export const ScreenHost = memo(function ScreenHost(props: Props) {
  const { role } = props.screen;
  const content = <Loaded {...props} />;
  return <ErrorBoundary>{role ? <StaffOnly role={role}>{content}</StaffOnly> : content}</ErrorBoundary>;
});

function Loaded({ screen, params }: Props) {
  const code = useLazy(screen.code);
  return code ? <code.default {...params} /> : <Loading />;
}

function StaffOnly({ role, children }: { role: string; children: ReactNode }) {
  if (useMember().role === role) return children;
  return (
    <Screen>
      <EmptyState
        icon={Lock}
        title={`For ${role}s only`}
        message="Your account doesn’t have access to this screen."
      />
    </Screen>
  );
}
