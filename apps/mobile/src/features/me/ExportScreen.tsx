import Braces from '@lucide/icons/icons/braces';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Download from '@lucide/icons/icons/download';
import Images from '@lucide/icons/icons/images';
import Table from '@lucide/icons/icons/table';
import {
  Button,
  FieldError,
  ListRow,
  Notice,
  Row,
  RowGroup,
  Screen,
  Stack,
  Text,
  TextButton,
} from '../../ui';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useExport } from './useExport';

const FINISHED = {
  downloading: {
    title: 'Your download has started',
    message: 'Look for it in your browser’s downloads. Stay signed in until it finishes.',
  },
  shared: {
    title: 'Your export is made',
    message: 'If you closed the share sheet without saving it, export again.',
  },
};

export default function ExportScreen() {
  const { state, start, cancel } = useExport();
  const working = state.step === 'syncing' || state.step === 'fetching';
  const finished = state.step === 'downloading' || state.step === 'shared' ? FINISHED[state.step] : undefined;
  useAnnouncement(finished?.title);
  return (
    <Screen
      title="Export your data"
      subtitle="It’s your journey. Take all of it with you in one ZIP file, with or without Premium."
      footer={
        <>
          {state.step === 'failed' && <FieldError message={state.message} />}
          {working && (
            <Row spread>
              <Text variant="small" color="quiet">
                {state.step === 'fetching'
                  ? `${(state.bytes / 1e6).toFixed(1)} MB so far. Keep the app open.`
                  : 'Syncing first…'}
              </Text>
              <TextButton label="Stop" onPress={cancel} />
            </Row>
          )}
          <Button
            label="Export everything"
            icon={Download}
            busy={working}
            onPress={() => {
              if (!working) void start();
            }}
          />
        </>
      }
    >
      <Stack role="status">{finished && <Notice tone="good" icon={CircleCheck} {...finished} />}</Stack>
      <RowGroup>
        <ListRow
          icon={Table}
          title="Spreadsheets"
          detail="Your shelf, wash days, habits, growth, styles and posts, for Excel, Numbers or Google Sheets"
        />
        <ListRow icon={Images} title="Every photo" detail="Growth, styles and posts, named by date" />
        <ListRow
          icon={Braces}
          title="A complete copy"
          detail="All your records and community writing as JSON, for another app to read"
        />
      </RowGroup>
      <Text variant="small" color="quiet">
        With many photos the file is large, so Wi-Fi is best. Anyone who has the file can open it.
      </Text>
    </Screen>
  );
}
