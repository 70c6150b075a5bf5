import FieldFrame, { fieldBox } from './FieldFrame';

/** The browser's own date or time input, which already speaks `YYYY-MM-DD` and `HH:MM`. */
export default function BrowserInputField({ type, value, onChange, ...frame }) {
  return (
    <FieldFrame {...frame}>
      <input
        type={type}
        aria-label={frame.label}
        aria-invalid={Boolean(frame.error)}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        className={`box-border w-full min-w-0 border-solid font-sans text-base text-ink ${fieldBox(frame.error)}`}
      />
    </FieldFrame>
  );
}
