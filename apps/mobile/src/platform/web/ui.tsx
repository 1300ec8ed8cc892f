import '@fontsource-variable/figtree/wght.css';
import '@fontsource/fraunces/600.css';
import { Later, type PickerProps, type UiHost } from '../../ui';
import { box, target, words } from './elements';
import './page.css';

/** The browser's own input lies unseen over the field, so its picker and keyboard support come with it. */
function Picker({ mode, label, value, min, max, onChange, children }: PickerProps) {
  return (
    <div className="picker">
      <div aria-hidden>{children}</div>
      {/* A browser takes several frames to make its first date input. */}
      <Later>
        <input
          type={mode}
          aria-label={label}
          required
          value={value ?? ''}
          min={min}
          max={max}
          onClick={(event) => event.currentTarget.showPicker()}
          onChange={({ currentTarget }) => {
            if (currentTarget.value) onChange(currentTarget.value);
          }}
        />
      </Later>
    </div>
  );
}

/** Without it, a browser's autofill looks through every hidden screen each time that a field takes the focus. */
const Form: UiHost['Form'] = ({ children }) => (
  <form noValidate onSubmit={(event) => event.preventDefault()}>
    {children}
  </form>
);

export const webUi: UiHost = {
  fonts: { serif: 'Fraunces, Georgia, serif', sans: '"Figtree Variable", system-ui, sans-serif' },
  textScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
  box,
  words,
  target,
  svg: (tag) => tag,
  Form,
  Picker,
};
