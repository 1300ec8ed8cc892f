import Camera from '@lucide/icons/icons/camera';
import Info from '@lucide/icons/icons/info';
import { Notice, TextButton } from '../../ui';

export function FormulaNotice({ onReadBottle }: { onReadBottle: () => void }) {
  return (
    <Notice
      icon={Info}
      message="Formulas change, so the list on your bottle may differ from the one we have."
    >
      <TextButton
        label="Read my bottle instead"
        icon={Camera}
        style={{ marginBottom: -12 }}
        onPress={onReadBottle}
      />
    </Notice>
  );
}
